import { subDays } from 'date-fns/subDays'
import * as noticeModel from '../../models/accounts/noticeModel'
import * as photoModel from '../../models/accounts/photoModel'
import * as sessionModel from '../../models/accounts/sessionModel'
import * as signInCodeModel from '../../models/accounts/signInCodeModel'
import type { Context } from '../context'

const NOTICE_DAYS = 90
/** Long enough for a registration that is left half done. */
const UNUSED_PHOTO_DAYS = 7

export const forgetStale = async ({ db, clock }: Context): Promise<void> => {
  const now = clock.now()
  await signInCodeModel.removeExpired(db, now)
  await sessionModel.removeExpired(db, now)
  await noticeModel.removeOlder(db, subDays(now, NOTICE_DAYS))
  await photoModel.disownUnused(db, subDays(now, UNUSED_PHOTO_DAYS))
}
