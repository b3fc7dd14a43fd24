import { LIMITS, zoneRefusal } from '@hvilina/rules'
import { type CommandName, type CommandRequest, ERROR_STATUS, type Refusal, type Rental, type Verdict } from '@hvilina/types'
import type { CarRow } from '../../models/fleet/tables'
import * as commandModel from '../../models/rentals/commandModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import type { CommandRow } from '../../models/rentals/tables'
import AppError from '../../utils/AppError'
import { type Context, inTransaction, type Landing, type Tx } from '../context'
import { hasActiveRental, type HeldCar, holdCar, holdRental, requireAllowed } from '../rentals/held'
import * as RentalViewService from '../rentals/RentalViewService'
import { isRented, reviewIfIdle } from './carStates'
import { IN_TOUCH_MS } from './report'
import * as VerdictService from './VerdictService'

/** How often a waiting request looks for a verdict that another instance reached from telemetry. */
const RECHECK_MS = 1000

type Order = Pick<CommandRow, 'requestId' | 'command' | 'createdAt' | 'byStaff'>

/** A stored command, and whether it has yet to go out. */
interface Dispatch {
  command: commandModel.AddressedCommand
  isNew: boolean
}

/** Where we know that the trip can't end, the car is not asked: it stays as it is, open and drivable. */
const foreseenRefusal = (tx: Tx, car: CarRow, { command, createdAt }: Order): Refusal | null =>
  (command === 'end' && car.jump === null && createdAt.getTime() - car.placedMs <= IN_TOUCH_MS ? zoneRefusal(tx.zones, car) : null)

const store = async (tx: Tx, held: HeldCar, order: Order): Promise<Dispatch> => {
  const { car, rental } = held
  if (car.commandInFlight !== null) {
    throw new AppError('car_busy')
  }
  const refusal = foreseenRefusal(tx, car, order)
  const carOnceSent = { ...car, locked: car.locked && order.command !== 'unlock' }
  reviewIfIdle(tx, carOnceSent)
  const command = await commandModel.insert(tx.db, {
    carId: car.id,
    ...order,
    rentalId: rental?.id,
    runCount: car.runCount,
    givesUpAt: new Date(Date.now() + LIMITS.commandTimeoutMs),
    status: refusal ? 'refused' : 'sent',
    ...(refusal && {
      refusal, reply: VerdictService.replyFromTelemetry(car, order.requestId, false), answeredBy: 'telemetry', answeredAt: order.createdAt,
    }),
  }, carOnceSent)
  if (!command) {
    throw new AppError('request_reused')
  }
  return { command: { telematicsId: car.telematicsId, ...command }, isNew: !refusal }
}

const awaitLanding = async (ctx: Context, sent: commandModel.AddressedCommand): Promise<Landing> => {
  let landing: Landing = { command: sent }
  while (landing.command.status === 'sent') {
    const leftMs = sent.givesUpAt.getTime() - Date.now()
    landing = leftMs > 0
      ? await ctx.verdicts.next(sent.requestId, sent, Math.min(leftMs, RECHECK_MS)) ?? { command: await commandModel.get(ctx.db, sent.id) }
      : { command: await VerdictService.giveUp(ctx, sent) }
  }
  return landing
}

const dispatch = async (ctx: Context, { command, isNew }: Dispatch): Promise<Landing> => {
  const { carId, rentalId, requestId, createdAt, telematicsId } = command
  const expiresAt = new Date(createdAt.getTime() + LIMITS.commandTimeoutMs).toISOString()
  const linkIsDown = isNew && !ctx.cars.send(telematicsId, { carId, command: command.command, rentalId, requestId, expiresAt })
  return linkIsDown ? { command: await VerdictService.giveUp(ctx, command) } : awaitLanding(ctx, command)
}

const verdictOf = ({ command: { status, reply, refusal } }: Landing): Verdict => {
  if (status === 'unanswered' || !reply) {
    throw new AppError('car_no_reply')
  }
  return refusal ? { ...reply, ok: false, reason: refusal } : reply
}

type Identity = Pick<CommandRow, 'requestId' | 'command' | 'carId'> & { rentalId?: string }

/** A repeated request conflicts with its first, one way or another, and gets the result of that one instead. */
const send = async (ctx: Context, asked: Identity, admit: (tx: Tx) => Promise<Dispatch>): Promise<Landing> =>
  dispatch(ctx, await inTransaction(ctx, admit).catch(async (error: unknown) => {
    const isConflict = error instanceof AppError && ERROR_STATUS[error.code] === 409
    const first = isConflict ? await commandModel.findByRequest(ctx.db, asked.requestId) : undefined
    if (first?.carId !== asked.carId || first.command !== asked.command || first.rentalId !== (asked.rentalId ?? first.rentalId)) {
      throw error
    }
    return { command: first, isNew: false }
  }))

type DriverVerdict = Verdict & { rental: Rental }

export const sendAsDriver = async (ctx: Context, userId: string, rentalId: string, request: CommandRequest): Promise<DriverVerdict> => {
  const { requestId, command } = request
  const createdAt = ctx.clock.now()
  const landing = await send(ctx, request, async (tx) => {
    const held = await holdRental(tx, rentalId, userId)
    if (request.rentalId !== rentalId || request.carId !== held.car.id) {
      throw new AppError('wrong_car')
    }
    requireAllowed(held, command, createdAt)
    if (held.rental.state === 'inspecting' && !held.rental.inspected) {
      throw new AppError('not_inspected')
    }
    return store(tx, held, { requestId, command, createdAt, byStaff: false })
  })
  const verdict = verdictOf(landing)
  const { left } = landing
  const rental = await (left?.rental.id === rentalId ? RentalViewService.showHeld(ctx, left) : RentalViewService.find(ctx, rentalId))
  return { rental, ...verdict }
}

interface StaffOrder {
  carId: string
  command: Exclude<CommandName, 'end'>
  requestId: string
}

/** On a rented car the command counts as the driver's own would, but needs no inspection. `record` commits with the command. */
export const sendAsStaff = async (ctx: Context, order: StaffOrder, record: (tx: Tx) => Promise<unknown>): Promise<Verdict> => {
  const { carId, command, requestId } = order
  const createdAt = ctx.clock.now()
  return verdictOf(await send(ctx, order, async (tx) => {
    const held = await holdCar(tx, carId, (await rentalModel.findActive(tx.db, { carId }))?.id ?? null)
    if (hasActiveRental(held)) {
      requireAllowed(held, command, createdAt)
    } else if (isRented(held.car)) {
      throw new AppError('car_busy')
    }
    await record(tx)
    return store(tx, held, { requestId, command, createdAt, byStaff: true })
  }))
}
