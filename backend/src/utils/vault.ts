import { createCipheriv, createDecipheriv, createHmac, hash, hkdfSync, randomBytes } from 'node:crypto'

export interface Vault {
  /** Encrypts text that must be read again. */
  seal: (text: string) => string
  open: (sealed: string) => string
  /** A keyed hash, for text that is only compared and is short enough to guess. */
  fingerprint: (text: string) => string
}

const CIPHER = 'aes-256-gcm'
const IV_BYTES = 12
const TAG_BYTES = 16

export const createVault = (secret: string): Vault => {
  const keyFor = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, 'hvilina', purpose, 32))
  const sealKey = keyFor('seal')
  const fingerprintKey = keyFor('fingerprint')
  return {
    seal: (text) => {
      const iv = randomBytes(IV_BYTES)
      const cipher = createCipheriv(CIPHER, sealKey, iv)
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64')
    },
    open: (sealed) => {
      const bytes = Buffer.from(sealed, 'base64')
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, IV_BYTES)).setAuthTag(bytes.subarray(-TAG_BYTES))
      return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString()
    },
    fingerprint: (text) => createHmac('sha256', fingerprintKey).update(text).digest('base64url'),
  }
}

export const newToken = (): string => randomBytes(32).toString('base64url')

/** A token is too long to guess, so a plain hash hides it. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url')
