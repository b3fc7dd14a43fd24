import type { Rental, RentalStory, StoryEntry } from '@hvilina/types'
import type { RentalRow } from '../../models/rentals/tables'
import * as trackModel from '../../models/rentals/trackModel'
import * as storyModel from '../../models/support/storyModel'
import * as timelineModel from '../../models/support/timelineModel'
import type { Context } from '../context'
import * as RentalViewService from '../rentals/RentalViewService'
import * as DisputeService from './DisputeService'
import storyOrder from './storyOrder'

// The queries run one after another, so that a page that is read again and again takes one connection of the pool.

const timelineOf = async ({ db }: Context, { id, events }: Rental): Promise<StoryEntry[]> => [
  ...events.flatMap(({ kind, at }): StoryEntry[] => (kind === 'unlock_asked' ? [] : [{ kind: 'step', step: kind, at }])),
  ...await timelineModel.listSteps(db, id),
  ...await timelineModel.listCommands(db, id),
  ...await timelineModel.listStaffActions(db, id),
  ...await timelineModel.listPayments(db, id),
].sort(storyOrder)

const toProblem = ({ ms, ...problem }: NonNullable<RentalRow['problem']>): RentalStory['problem'] =>
  ({ ...problem, at: new Date(ms).toISOString() })

export const tell = async (ctx: Context, id: string): Promise<RentalStory> => {
  const rental = await RentalViewService.find(ctx, id)
  const { driver, problem } = await storyModel.findPrivate(ctx.db, id)
  return {
    rental,
    driver,
    problem: problem && toProblem(problem),
    timeline: await timelineOf(ctx, rental),
    track: await trackModel.list(ctx.db, id),
    inspection: await storyModel.findInspection(ctx.db, id),
    previousInspection: await storyModel.findInspectionBefore(ctx.db, { ...rental, bookedAt: new Date(rental.bookedAt) }),
    disputes: await DisputeService.listOf(ctx, rental),
  }
}
