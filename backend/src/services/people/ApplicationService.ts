import { isDeepStrictEqual } from 'node:util'
import { plateKey, wallTime } from '@hvilina/format'
import { applicationFaults, LIMITS } from '@hvilina/rules'
import type { Application, PersonalDetails, User } from '@hvilina/types'
import * as documentModel from '../../models/accounts/documentModel'
import * as licenceModel from '../../models/accounts/licenceModel'
import * as photoModel from '../../models/accounts/photoModel'
import * as userModel from '../../models/accounts/userModel'
import AppError, { orNotFound } from '../../utils/AppError'
import * as AccountService from '../accounts/AccountService'
import { type Context, inTransaction, type Tx } from '../context'

/** Licence numbers are mistyped as plates are: in either alphabet, in either case, with or without spaces. */
export const sealLicence = ({ vault }: Context, licenceNumber: string): { licenceSealed: string, licenceHash: string } =>
  ({ licenceSealed: vault.seal(licenceNumber), licenceHash: vault.fingerprint(plateKey(licenceNumber)) })

const tidy = (text: string): string => text.normalize().replace(/\s+/g, ' ')

const refuseIneligible = ({ clock, config }: Context, details: PersonalDetails): void => {
  const fault = Object.values(applicationFaults(details, wallTime(clock.now(), config.country.timeZone).date)).find(Boolean)
  if (fault) {
    const { minAgeYears, licenceMinLength, licenceMaxLength } = LIMITS
    throw new AppError(fault, { minAgeYears, licenceMinLength, licenceMaxLength })
  }
}

/** The old ones are released first, so that an application may name them again. */
const replaceDocuments = async ({ db }: Tx, userId: string, { licencePhotoId, selfiePhotoId }: Application): Promise<void> => {
  await documentModel.release(db, userId)
  if (!await photoModel.attach(db, userId, [licencePhotoId, selfiePhotoId])) {
    throw new AppError('bad_photos')
  }
  await documentModel.insert(db, userId, { licence: licencePhotoId, selfie: selfiePhotoId })
}

/** Puts the user in the queue, also one who is approved and changes their details. A blocked licence brings its block along. */
export const submit = async (ctx: Context, userId: string, application: Application): Promise<User> => {
  refuseIneligible(ctx, application)
  const { birthDate, licenceIssued } = application
  const { licenceSealed, licenceHash } = sealLicence(ctx, tidy(application.licenceNumber).toUpperCase())
  const details = { fullName: tidy(application.fullName), birthDate, licenceHash, licenceIssued }

  return inTransaction(ctx, async (tx) => {
    const user = orNotFound(await userModel.lock(tx.db, userId))
    if (user.status === 'blocked') {
      throw new AppError('user_blocked')
    }
    if (user.status === 'approved' && isDeepStrictEqual({ ...user, ...details }, { ...user })) {
      return AccountService.toUser(tx, user)
    }
    await AccountService.refuseDuringRental(tx, userId)
    await replaceDocuments(tx, userId, application)
    const { blocked } = await licenceModel.find(tx.db, licenceHash)
    return AccountService.toUser(tx, await userModel.update(tx.db, userId, {
      ...details,
      ...(blocked ? { status: 'blocked', statusBeforeBlock: 'pending' } : { status: 'pending' }),
      licenceSealed,
      rejectReason: null,
      revision: user.revision + 1,
      // A correction keeps its place in the queue.
      appliedAt: user.status === 'pending' ? user.appliedAt : tx.clock.now(),
    }))
  })
}
