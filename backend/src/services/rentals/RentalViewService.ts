import { billOf, happened, isActive, rangeKmOf, stateAt } from '@hvilina/rules'
import type { Bill, Page, Payment, Point, Rental } from '@hvilina/types'
import * as rentalViewModel from '../../models/rentals/rentalViewModel'
import * as trackModel from '../../models/rentals/trackModel'
import { orNotFound } from '../../utils/AppError'
import { toPage } from '../../utils/toPage'
import * as SettlementService from '../billing/SettlementService'
import type { Context } from '../context'
import type { HeldRental } from './held'
import { kmSince, problemEndBy, standingEnd, standingProblem } from './readings'

type Row = rentalViewModel.RentalViewRow

const billFor = (row: Row, now: Date): Bill => {
  const { driveMin, parkMin, waitPaidMin, passMinUsed, lines, costTotal } = row
  return isActive(row.state) ? billOf(row, now.getTime()) : { driveMin, parkMin, waitPaidMin, passMinUsed, lines, costTotal }
}

/** Once a rental is closed, where its car goes is none of the driver's business. */
const liveCar = (row: Row): Rental['live'] => {
  const { lat, lng, fuelPct, locked, doorsClosed, ignitionOff } = row
  return isActive(row.state)
    ? { lat, lng, fuelPct, locked, doorsClosed, ignitionOff, rangeKm: rangeKmOf(row), updatedAt: row.updatedAt.toISOString() }
    : null
}

const problemOf = (row: Row, now: Date): Rental['problem'] => {
  const problem = row.problem && standingProblem(row, row, standingEnd(row, row) ?? now)
  const endBy = problem && problem.outcome !== 'noted' && isActive(row.state) ? problemEndBy(problem).toISOString() : null
  return problem && { kind: problem.kind, outcome: problem.outcome, endBy }
}

const toRental = (row: Row, payment: Payment | null, now: Date): Rental => ({
  id: row.id,
  number: row.number,
  userId: row.userId,
  carId: row.carId,
  tariffId: row.tariffId,
  // Paid waiting begins by the clock. A booking is cancelled only once that is stored.
  state: stateAt(row, now.getTime()) === 'waiting_paid' ? 'waiting_paid' : row.state,
  bookedAt: row.bookedAt.toISOString(),
  startedAt: row.startedAt?.toISOString() ?? null,
  endedAt: row.endedAt?.toISOString() ?? null,
  closedBy: row.closedBy,
  lockedAt: row.lockedAt?.toISOString() ?? null,
  ...billFor(row, now),
  distanceKm: row.startReading ? kmSince(row, row.startReading) : row.distanceKm,
  extInsurance: happened(row.events, 'insured'),
  fixQuote: row.terms.fix?.price ?? null,
  fixDestLat: row.fixPin?.lat ?? null,
  fixDestLng: row.fixPin?.lng ?? null,
  bonusUsed: payment?.bonusUsed ?? 0,
  chargeStatus: payment?.chargeStatus ?? (isActive(row.state) ? 'pending' : 'paid'),
  payment,
  terms: row.terms,
  events: row.events,
  passMinutes: row.passMinutes,
  inspected: row.inspected,
  unansweredEndAt: standingEnd(row, row)?.toISOString() ?? null,
  problem: problemOf(row, now),
  refuelled: row.refuelled,
  rating: row.rating,
  car: { id: row.carId, plate: row.plate, model: row.model, class: row.class, body: row.body },
  live: liveCar(row),
  serverTime: now.toISOString(),
})

const paymentsOf = (ctx: Context, rows: Row[]): Promise<Map<string, Payment>> =>
  SettlementService.paymentsOf(ctx, rows.filter(({ state, costTotal }) => state === 'finished' || costTotal > 0).map(({ id }) => id))

const show = async (ctx: Context, row: Row): Promise<Rental> =>
  toRental(row, (await paymentsOf(ctx, [row])).get(row.id) ?? null, ctx.clock.now())

/** With `userId`, another driver's rental is not found. */
const findRow = async (ctx: Context, id: string, userId?: string): Promise<Row> => {
  const row = await rentalViewModel.find(ctx.db, id)
  return orNotFound(userId === undefined || row?.userId === userId ? row : null)
}

/** For rows that were active when they were read, and so have no rating. */
export const showHeld = (ctx: Context, { rental, car }: HeldRental): Promise<Rental> => show(ctx, { rating: null, ...car, ...rental })

export const find = async (ctx: Context, id: string, userId?: string): Promise<Rental> => show(ctx, await findRow(ctx, id, userId))

export const findCurrent = async (ctx: Context, userId: string): Promise<Rental | null> => {
  const row = await rentalViewModel.findActive(ctx.db, userId)
  return row ? show(ctx, row) : null
}

export const listHistory = async (ctx: Context, userId: string, cursor: string | undefined): Promise<Page<Rental>> => {
  const rows = await rentalViewModel.listBefore(ctx.db, userId, Number(cursor ?? Number.MAX_SAFE_INTEGER))
  const { items, next } = toPage(rows, ({ number }) => number)
  const payments = await paymentsOf(ctx, items)
  return { items: items.map((row) => toRental(row, payments.get(row.id) ?? null, ctx.clock.now())), next }
}

export const findTrack = async (ctx: Context, id: string, userId: string): Promise<Point[]> =>
  trackModel.list(ctx.db, (await findRow(ctx, id, userId)).id)
