import type { Context } from '@hvilina/backend/services/context'
import * as OperatorSessionService from '@hvilina/backend/services/staff/OperatorSessionService'
import newId from '@hvilina/backend/utils/newId'
import { hashPassword } from '@hvilina/backend/utils/passwords'
import { authenticatorOf } from '@hvilina/backend/utils/totp'
import type { Operator, Role } from '@hvilina/types'

/** Made-up staff, one for each role. They share a password and an authenticator. */
export const TEST_OPERATORS: Record<Role, Operator> = {
  admin: { id: 'test-admin', role: 'admin', name: 'Test Admin', email: 'admin@hvilina.example' },
  support: { id: 'test-support', role: 'support', name: 'Test Support', email: 'support@hvilina.example' },
  fleet: { id: 'test-fleet', role: 'fleet', name: 'Test Fleet', email: 'fleet@hvilina.example' },
}
export const TEST_OPERATOR_PASSWORD = 'every minute counts'
const TOTP_SECRET = 'HVILINATESTOPERATORSHAREDSECRET2'

/** What their authenticator shows now. */
export const testOperatorCode = (): string => authenticatorOf(TOTP_SECRET).generate()

let passwordHash: Promise<string> | undefined

const enrol = async (ctx: Context, operators: Operator[]): Promise<void> => {
  passwordHash ??= hashPassword(TEST_OPERATOR_PASSWORD)
  const credentials = { passwordHash: await passwordHash, totpSealed: ctx.vault.seal(TOTP_SECRET) }
  await ctx.db.insertInto('operators').values(operators.map((operator) => ({ ...operator, ...credentials }))).execute()
}

export const seedOperators = (ctx: Context): Promise<void> => enrol(ctx, Object.values(TEST_OPERATORS))

/** One more operator, already signed in: the token is the value of the session cookie. */
export const createTestOperator = async (ctx: Context, role: Role): Promise<Operator & { token: string }> => {
  const id = newId()
  const operator = { ...TEST_OPERATORS[role], id, email: `${role}.${id.toLowerCase()}@hvilina.example` }
  await enrol(ctx, [operator])
  return { ...operator, token: await OperatorSessionService.open(ctx, id) }
}
