import { HOUR_MS } from '@hvilina/rules'
import { INVITATION_HOURS, type Invitee, OFFICE_BASE, type officeSessionApi, type ParsedOf, type ReplyOf } from '@hvilina/types'
import * as auditModel from '../../models/staff/auditModel'
import * as operatorModel from '../../models/staff/operatorModel'
import * as operatorSessionModel from '../../models/staff/operatorSessionModel'
import type { OperatorRow } from '../../models/staff/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { hashPassword } from '../../utils/passwords'
import { authenticatorOf, newTotpSecret, stepOfCode } from '../../utils/totp'
import { hashToken, newToken, type Vault } from '../../utils/vault'
import { type Context, inTransaction } from '../context'
import * as OperatorSignInService from './OperatorSignInService'
import toOperator from './toOperator'

interface Invitation {
  path: string
  /** Stored on an operator, they leave the link as the only way in. */
  columns: Pick<OperatorRow, 'passwordHash' | 'totpSealed' | 'totpStep' | 'invitationHash' | 'invitedAt'>
}

export const draw = (vault: Vault): Invitation => {
  const token = newToken()
  const totpSealed = vault.seal(newTotpSecret())
  return {
    // A browser sends no fragment, so the token stays out of every log.
    path: `${OFFICE_BASE}join#${token}`,
    columns: { passwordHash: null, totpSealed, totpStep: 0, invitationHash: hashToken(token), invitedAt: new Date() },
  }
}

/** For whoever runs the server: invites the first administrator, or one who is locked out. Resolves to the link's path. */
export const appointAdmin = ({ db, vault }: Pick<Context, 'db' | 'vault'>, invitee: Invitee): Promise<string> =>
  db.transaction().execute(async (trx) => {
    const { path, columns } = draw(vault)
    const admin = { ...invitee, ...columns, role: 'admin', disabled: false } as const
    const added = await operatorModel.insert(trx, { ...admin, id: newId() })
    const { id, role } = added ?? orNotFound(await operatorModel.update(trx, { email: invitee.email }, admin))
    await operatorSessionModel.remove(trx, { operatorId: id })
    const action = added ? 'operator.invite' : 'operator.reset'
    await auditModel.insert(trx, { at: new Date(), action, reason: 'npm run create-admin', details: { role } }, { kind: 'operator', id })
    return path
  })

const findInvited = async (ctx: Context, token: string): Promise<OperatorRow> => {
  const operator = await operatorModel.find(ctx.db, { invitationHash: hashToken(token) })
  if (!operator?.invitedAt || operator.disabled || Date.now() - operator.invitedAt.getTime() > INVITATION_HOURS * HOUR_MS) {
    throw new AppError('invitation_void')
  }
  return operator
}

export const read = async (ctx: Context, token: string): Promise<ReplyOf<typeof officeSessionApi.invitation>> => {
  const operator = await findInvited(ctx, token)
  const totpSecret = ctx.vault.open(operator.totpSealed)
  return { operator: toOperator(operator), totpSecret, totpUri: authenticatorOf(totpSecret, operator.email).toString() }
}

export const accept = async (
  ctx: Context,
  { token, password, code }: ParsedOf<typeof officeSessionApi.join>['body'],
): Promise<OperatorSignInService.Admission> => {
  const totpStep = stepOfCode((await read(ctx, token)).totpSecret, code)
  if (!totpStep) {
    throw new AppError('wrong_authenticator_code')
  }
  const passwordHash = await hashPassword(password)
  return inTransaction(ctx, async (tx) => {
    const operator = await operatorModel.update(tx.db, { invitationHash: hashToken(token) }, { passwordHash, invitationHash: null })
    if (!operator) {
      throw new AppError('invitation_void')
    }
    return OperatorSignInService.admit(tx, operator, totpStep)
  })
}
