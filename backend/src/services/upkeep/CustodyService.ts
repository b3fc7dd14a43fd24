import type { Custody, CustodyAround } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import * as custodyModel from '../../models/upkeep/custodyModel'
import { orNotFound } from '../../utils/AppError'
import type { Context } from '../context'

const toCustody = (row: custodyModel.CustodyRow | undefined): Custody | null => {
  if (!row) {
    return null
  }
  const { startedAt, releasedAt, ...trip } = row
  return { ...trip, from: startedAt.toISOString(), until: releasedAt?.toISOString() ?? null }
}

export const around = async ({ db, clock }: Context, carId: string, at: Date): Promise<CustodyAround> => {
  orNotFound(await carModel.find(db, carId))
  const last = await custodyModel.findLastStartedBy(db, carId, at)
  const during = last && at <= (last.releasedAt ?? clock.now()) ? last : undefined
  const before = during ? await custodyModel.findLastStartedBy(db, carId, new Date(during.startedAt.getTime() - 1)) : last
  return { before: toCustody(before), during: toCustody(during), after: toCustody(await custodyModel.findFirstStartedAfter(db, carId, at)) }
}
