import { Secret, TOTP } from 'otpauth'

export const newTotpSecret = (): string => new Secret({ size: 20 }).base32

/** Six digits every 30 seconds of real time, as every authenticator app makes them. Its `toString()` is what a QR code holds. */
export const authenticatorOf = (secret: string, label?: string): TOTP => new TOTP({ issuer: 'Hvilina', label, secret })

/** The step that a code belongs to, if that is the present one or a neighbour: a phone's clock may be a little off. */
export const stepOfCode = (secret: string, token: string): number | null => {
  const timestamp = Date.now()
  const authenticator = authenticatorOf(secret)
  const drift = authenticator.validate({ token, timestamp, window: 1 })
  return drift === null ? null : authenticator.counter({ timestamp }) + drift
}
