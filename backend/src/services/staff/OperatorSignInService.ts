import type { officeSessionApi, Operator, ParsedOf } from '@hvilina/types'
import type { RateLimit } from '../../models/rateLimits'
import * as operatorModel from '../../models/staff/operatorModel'
import type { OperatorRow } from '../../models/staff/tables'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import { isPassword } from '../../utils/passwords'
import { stepOfCode } from '../../utils/totp'
import type { Context } from '../context'
import * as OperatorSessionService from './OperatorSessionService'
import toOperator from './toOperator'

const TRIES: RateLimit = { name: 'office sign-in', count: 10, perSeconds: 15 * 60 }
const TRIES_PER_ADDRESS: RateLimit = { ...TRIES, name: 'office sign-in by address', count: 50, shared: true }

export interface Admission {
  operator: Operator
  sessionToken: string
  /** Shows later that this operator has signed in from this browser. It opens nothing by itself. */
  browserMark: string
}

interface Visitor {
  address: string
  browserMark: string
}

const markOf = (ctx: Context, email: string, nonce = newId()): string => `${nonce}.${ctx.vault.fingerprint(`browser ${nonce} of ${email}`)}`

/** Lets in an operator whose password and code were right. A code lets in once. */
export const admit = async (ctx: Context, operator: OperatorRow, totpStep: number): Promise<Admission> => {
  if (!await operatorModel.spendTotpStep(ctx.db, operator, totpStep)) {
    throw new AppError('authenticator_code_used')
  }
  await operatorModel.update(ctx.db, { id: operator.id }, { signedInAt: ctx.clock.now() })
  const sessionToken = await OperatorSessionService.open(ctx, operator.id)
  return { operator: toOperator(operator), sessionToken, browserMark: markOf(ctx, operator.email) }
}

/** A browser that the operator has used before has tries of its own, so strangers who use up theirs lock nobody out of their desk. */
export const signIn = async (
  ctx: Context,
  { email, password, code }: ParsedOf<typeof officeSessionApi.signIn>['body'],
  { address, browserMark }: Visitor,
): Promise<Admission> => {
  const known = browserMark === markOf(ctx, email, browserMark.split('.')[0])
  if (!known) {
    await ctx.limiter.spend(TRIES_PER_ADDRESS, address)
  }
  const guesser = known ? browserMark : email
  await ctx.limiter.spend(TRIES, guesser)

  const operator = await operatorModel.find(ctx.db, { email })
  const knowsPassword = await isPassword(password, operator?.passwordHash)
  const totpStep = operator && stepOfCode(ctx.vault.open(operator.totpSealed), code)
  if (!knowsPassword || !totpStep || operator.disabled) {
    throw new AppError('wrong_sign_in')
  }
  await ctx.limiter.reset(TRIES, guesser)
  return admit(ctx, operator, totpStep)
}
