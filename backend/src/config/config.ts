import type { Country } from '@hvilina/types'

/** Who sells the trips, as receipts name them. */
export interface Seller {
  name: string
  taxId: string
  address: string
  email: string
}

/** The settings that an entry point hands to the server. */
export interface Config {
  host: string
  port: number
  /** Where the outside world reaches this API, with no trailing slash. */
  publicUrl: string
  databaseUrl: string
  databasePoolSize: number
  /** Every encryption and hashing key is derived from it. */
  secret: string
  country: Country
  seller: Seller
  /** Prices include it. */
  vatPct: number
  /** How many proxies of our own stand before the server: `X-Forwarded-For` is believed that far and no further. */
  trustedProxies: number
  /** Web origins that may call the driver API. Phones need none. */
  corsOrigins: (string | RegExp)[]
  /** Multiplies each rate limit that counts per address or over everyone. */
  sharedLimitScale: number
  /** Where Prometheus reads the metrics, if anywhere. */
  metrics?: { host: string, port: number }
  /** The built back office, where this server is to serve it. */
  officeFolder?: string
}
