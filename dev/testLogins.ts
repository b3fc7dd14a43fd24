import { authenticatorOf } from '@hvilina/backend/utils/totp'
import type { Operator, Role } from '@hvilina/types'

// Every test login is here. The people are made up, and exist only in a database that the dev stack seeded.

/** Sign in with the number; the code arrives in the dev console's SMS inbox. */
export const TEST_DRIVERS = [
  { phone: '+375291000001', fullName: 'Alesia Kavalenka', card: 'ok', bonusBalance: 1000, note: 'Ready to ride' },
  { phone: '+375291000002', fullName: 'Maksim Novik', card: 'none', bonusBalance: 0, note: 'No card yet' },
  { phone: '+375291000003', fullName: 'Volha Zhuk', card: 'declined', bonusBalance: 0, note: 'A card that declines' },
] as const

/** Made-up staff, one for each role. They share a password and an authenticator. */
export const TEST_OPERATORS: Record<Role, Operator> = {
  admin: { id: 'test-admin', role: 'admin', name: 'Test Admin', email: 'admin@hvilina.example' },
  support: { id: 'test-support', role: 'support', name: 'Test Support', email: 'support@hvilina.example' },
  fleet: { id: 'test-fleet', role: 'fleet', name: 'Test Fleet', email: 'fleet@hvilina.example' },
}
export const TEST_OPERATOR_PASSWORD = 'every minute counts'
export const TEST_TOTP_SECRET = 'HVILINATESTOPERATORSHAREDSECRET2'

/** What their authenticator shows now. */
export const testOperatorCode = (): string => authenticatorOf(TEST_TOTP_SECRET).generate()

export const TEST_PROMO_CODE = 'HELLO'

/** The numbers of the people in the made-up history begin so. */
export const SIMULATED_PHONE_PREFIX = '+37525900'
