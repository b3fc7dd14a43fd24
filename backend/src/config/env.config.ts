import { BELARUS } from '@hvilina/types'
import { z } from 'zod'
import type { Config } from './config'

const text = z.string()

const numberIn = (least: number, most: number): z.ZodCoercedNumber =>
  z.coerce.number(`must be a number from ${least} to ${most}`).min(least).max(most)

const port = numberIn(0, 65_535).int()

const address = (...protocols: string[]): z.ZodURL =>
  z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error: `must be an address that starts with ${protocols.join(':// or ')}://` })

const webAddress = address('https', 'http')

const secret = (length: number): z.ZodString => text.refine(
  (value) => value.length >= length && new Set(value).size >= 10 && !/\s/.test(value),
  `is too weak: it takes at least ${length} random characters, as from "openssl rand -hex 32"`,
)

const isTimeZone = (timeZone: string): boolean => {
  try {
    // Not an offset such as +03:00, whose sign PostgreSQL would read the other way round.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)
  } catch {
    return false
  }
}

const serverSchema = z.object({
  HOST: text.default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: text.regex(
    /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?\/?$/,
    'must be an https:// address with no path; http:// serves only on localhost',
  ),
  DATABASE_URL: address('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: numberIn(4, 200).int().default(20),
  SECRET: secret(32),
  TRUSTED_PROXIES: numberIn(0, 10).int(),
  SHARED_LIMIT_SCALE: numberIn(1, 1_000_000).int().default(1),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: port.optional(),

  COUNTRY: text.regex(/^[A-Z]{2}$/, 'must be a country code such as BY').default(BELARUS.region),
  CURRENCY: text.regex(/^[A-Z]{3}$/, 'must be a currency code such as BYN').default(BELARUS.currency),
  CURRENCY_SIGN: text.default(BELARUS.currencySign),
  TIME_ZONE: text.refine(isTimeZone, 'must be a time zone such as Europe/Minsk').default(BELARUS.timeZone),
  CAPITAL_LAT: numberIn(-90, 90).default(BELARUS.centre.lat),
  CAPITAL_LNG: numberIn(-180, 180).default(BELARUS.centre.lng),
  VAT_PCT: numberIn(0, 100).default(20),

  SUPPORT_PHONE: text.overwrite((phone) => phone.replace(/[\s()-]/g, '')).check(z.e164('must be a phone number that starts with +')),
  SELLER_NAME: text,
  SELLER_TAX_ID: text,
  SELLER_ADDRESS: text,
  SELLER_EMAIL: z.email('must be an email address'),
}).transform((env): Config => ({
  host: env.HOST,
  port: env.PORT,
  publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
  databaseUrl: env.DATABASE_URL,
  databasePoolSize: env.DATABASE_POOL_SIZE,
  secret: env.SECRET,
  trustedProxies: env.TRUSTED_PROXIES,
  sharedLimitScale: env.SHARED_LIMIT_SCALE,
  corsOrigins: [],
  metrics: env.METRICS_PORT ? { host: env.METRICS_HOST, port: env.METRICS_PORT } : undefined,
  country: {
    region: env.COUNTRY,
    currency: env.CURRENCY,
    currencySign: env.CURRENCY_SIGN,
    timeZone: env.TIME_ZONE,
    centre: { lat: env.CAPITAL_LAT, lng: env.CAPITAL_LNG },
    supportPhone: env.SUPPORT_PHONE,
  },
  vatPct: env.VAT_PCT,
  seller: { name: env.SELLER_NAME, taxId: env.SELLER_TAX_ID, address: env.SELLER_ADDRESS, email: env.SELLER_EMAIL },
}))

const smsSchema = z.object({ KANNEL_URL: webAddress, KANNEL_USERNAME: text, KANNEL_PASSWORD: secret(16), SMS_SENDER: text })
  .transform((env) => ({ url: env.KANNEL_URL, username: env.KANNEL_USERNAME, password: env.KANNEL_PASSWORD, from: env.SMS_SENDER }))

const bucketSchema = z.object({
  S3_URL: webAddress,
  S3_BUCKET: text,
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY: text,
  S3_SECRET_KEY: secret(16),
  PHOTO_DIR: z.never('must be unset while photos go to S3').optional(),
}).transform((env) => ({
  endpoint: env.S3_URL,
  bucket: env.S3_BUCKET,
  region: env.S3_REGION,
  credentials: { accessKeyId: env.S3_ACCESS_KEY, secretAccessKey: env.S3_SECRET_KEY },
}))

/** Each part picks its own variables out of the whole environment. */
const settingsSchema = z.object({
  config: serverSchema,
  logLevel: z.object({ LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info') })
    .transform((env) => env.LOG_LEVEL),
  mqttUrl: z.object({ MQTT_URL: address('mqtts', 'mqtt') }).transform((env) => env.MQTT_URL),
  sms: smsSchema,
  payments: z.object({ PAYMENTS_URL: webAddress, PAYMENTS_KEY: secret(16) })
    .transform((env) => ({ url: env.PAYMENTS_URL, key: env.PAYMENTS_KEY })),
  purchases: z.object({ PURCHASES_URL: webAddress, PURCHASES_KEY: secret(16) })
    .transform((env) => ({ url: env.PURCHASES_URL, key: env.PURCHASES_KEY })).optional(),
  bucket: bucketSchema.optional(),
  photoFolder: z.object({ PHOTO_DIR: text.default('/var/lib/hvilina/photos') }).transform((env) => env.PHOTO_DIR),
})

export type Settings = z.infer<typeof settingsSchema>

/** An empty variable counts as unset. Throws one error that lists every variable to mend, and shows none of their values. */
export const readSettings = (environment: NodeJS.ProcessEnv): Settings => {
  const env = Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]))
  const { data, error } = settingsSchema.safeParse({
    ...Object.fromEntries(Object.keys(settingsSchema.shape).map((part) => [part, env])),
    purchases: (env.PURCHASES_URL ?? env.PURCHASES_KEY) && env,
    bucket: (env.S3_URL ?? env.S3_BUCKET) && env,
  })
  if (error) {
    const faults = error.issues.map(({ path: [, name], message }) => `- ${String(name)} ${env[String(name)] ? message : 'is missing'}`)
    throw new Error(['Mend these settings in the environment or in backend/.env:', ...new Set(faults)].join('\n'))
  }
  return data
}
