import type { rentalApi } from '@hvilina/types'
import type { Driver } from '../models/accounts/sessionModel'
import * as CommandService from '../services/cars/CommandService'
import type { OwnRental } from '../services/rentals/act'
import * as BookingService from '../services/rentals/BookingService'
import * as InspectionService from '../services/rentals/InspectionService'
import * as ProblemService from '../services/rentals/ProblemService'
import * as QuoteService from '../services/rentals/QuoteService'
import * as RentalViewService from '../services/rentals/RentalViewService'
import * as TripService from '../services/rentals/TripService'
import type { Controller } from './controller'

type Serves<Name extends keyof typeof rentalApi> = Controller<typeof rentalApi[Name], Driver>

const own = ({ params, caller }: { params: { id: string }, caller: Driver }): OwnRental => ({ id: params.id, userId: caller.id })

export const quote: Serves<'quote'> = (ctx, { caller, body }) => QuoteService.quote(ctx, caller.id, body)

export const book: Serves<'book'> = (ctx, { caller, body }) => BookingService.book(ctx, caller.id, body)

export const current: Serves<'current'> = async (ctx, { caller }) =>
  ({ rental: await RentalViewService.findCurrent(ctx, caller.id), serverTime: ctx.clock.now().toISOString() })

export const history: Serves<'history'> = (ctx, { caller, query }) => RentalViewService.listHistory(ctx, caller.id, query.cursor)

export const read: Serves<'read'> = (ctx, { caller, params }) => RentalViewService.find(ctx, params.id, caller.id)

export const track: Serves<'track'> = (ctx, { caller, params }) => RentalViewService.findTrack(ctx, params.id, caller.id)

export const cancel: Serves<'cancel'> = (ctx, call) => BookingService.cancel(ctx, own(call))

export const insure: Serves<'insure'> = (ctx, call) => TripService.insure(ctx, own(call))

export const arrive: Serves<'arrive'> = (ctx, call) => InspectionService.confirmArrival(ctx, own(call), call.body)

export const inspect: Serves<'inspect'> = (ctx, call) => InspectionService.submit(ctx, own(call), call.body)

export const command: Serves<'command'> = async (ctx, { caller, params, body, voice }) => {
  const verdict = await CommandService.sendAsDriver(ctx, caller.id, params.id, body)
  return { message: verdict.reason && voice.say(`refusal.${verdict.reason}`), ...verdict }
}

export const reportProblem: Serves<'reportProblem'> = (ctx, call) => ProblemService.report(ctx, own(call), call.body)

export const fuelCard: Serves<'fuelCard'> = async (ctx, call) => ({ pin: await TripService.revealFuelPin(ctx, own(call)) })

export const rate: Serves<'rate'> = (ctx, call) => TripService.rate(ctx, own(call), call.body)
