import { subDays } from 'date-fns/subDays'
import * as commandModel from '../../models/rentals/commandModel'
import * as quoteModel from '../../models/rentals/quoteModel'
import * as trackModel from '../../models/rentals/trackModel'
import type { Context } from '../context'

const TRACK_DAYS = 90
const COMMAND_DAYS = 365

export const forgetOld = async ({ db, clock }: Context): Promise<void> => {
  await quoteModel.removeExpired(db, clock.now())
  await trackModel.removeOlder(db, subDays(clock.now(), TRACK_DAYS))
  await commandModel.removeOlder(db, subDays(clock.now(), COMMAND_DAYS))
}
