import type { Context } from '@hvilina/backend/services/context'
import * as OperatorSessionService from '@hvilina/backend/services/staff/OperatorSessionService'
import newId from '@hvilina/backend/utils/newId'
import { hashPassword } from '@hvilina/backend/utils/passwords'
import type { Operator, Role } from '@hvilina/types'
import { TEST_OPERATOR_PASSWORD, TEST_OPERATORS, TEST_TOTP_SECRET } from '../testLogins'

let passwordHash: Promise<string> | undefined

const enrol = async (ctx: Context, operators: Operator[]): Promise<void> => {
  passwordHash ??= hashPassword(TEST_OPERATOR_PASSWORD)
  const credentials = { passwordHash: await passwordHash, totpSealed: ctx.vault.seal(TEST_TOTP_SECRET) }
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
