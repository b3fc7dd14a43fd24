import { LIMITS, zoneRefusal } from '@hvilina/rules'
import { type CommandName, type CommandRequest, ERROR_STATUS, type Refusal, type Verdict } from '@hvilina/types'
import type { CarRow } from '../../models/fleet/tables'
import * as commandModel from '../../models/rentals/commandModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import type { CommandRow } from '../../models/rentals/tables'
import AppError from '../../utils/AppError'
import { type Context, inTransaction, type Tx } from '../context'
import { hasActiveRental, type HeldCar, holdCar, holdRental, requireAllowed, save } from '../rentals/held'
import { isRented } from './carStates'
import { IN_TOUCH_MS } from './report'
import * as VerdictService from './VerdictService'

/** How often a waiting request looks for a verdict that another instance reached from telemetry. */
const RECHECK_MS = 1000

type Order = Pick<CommandRow, 'requestId' | 'command' | 'createdAt' | 'byStaff'>

/** A stored command, and where to send it if it has yet to go out. */
interface Dispatch {
  command: CommandRow
  telematicsId?: string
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
  const command = await commandModel.insert(tx.db, {
    ...order,
    carId: car.id,
    rentalId: rental?.id,
    runCount: car.runCount,
    givesUpAt: new Date(Date.now() + LIMITS.commandTimeoutMs),
    status: refusal ? 'refused' : 'sent',
    ...(refusal && {
      refusal, reply: VerdictService.replyFromTelemetry(car, order.requestId, false), answeredBy: 'telemetry', answeredAt: order.createdAt,
    }),
  })
  if (!command) {
    throw new AppError('request_reused')
  }
  if (refusal) {
    return { command }
  }
  car.commandInFlight = command.id
  if (order.command === 'unlock') {
    car.openUnlock ??= command.id
  }
  await save(tx, { car, rental: null })
  return { command, telematicsId: car.telematicsId }
}

const awaitOutcome = async (ctx: Context, sent: CommandRow): Promise<CommandRow> => {
  let command = sent
  while (command.status === 'sent') {
    const leftMs = command.givesUpAt.getTime() - Date.now()
    command = leftMs > 0
      ? await ctx.verdicts.next(command.requestId, Math.min(leftMs, RECHECK_MS)) ?? await commandModel.get(ctx.db, command.id)
      : await VerdictService.giveUp(ctx, command)
  }
  return command
}

const dispatch = async (ctx: Context, { command, telematicsId }: Dispatch): Promise<Verdict> => {
  const { carId, rentalId, requestId, createdAt } = command
  const expiresAt = new Date(createdAt.getTime() + LIMITS.commandTimeoutMs).toISOString()
  const linkIsDown = telematicsId && !ctx.cars.send(telematicsId, { carId, command: command.command, rentalId, requestId, expiresAt })

  const { status, reply, refusal } = await (linkIsDown ? VerdictService.giveUp(ctx, command) : awaitOutcome(ctx, command))
  if (status === 'unanswered' || !reply) {
    throw new AppError('car_no_reply')
  }
  return refusal ? { ...reply, ok: false, reason: refusal } : reply
}

type Identity = Pick<CommandRow, 'requestId' | 'command' | 'carId'> & { rentalId?: string }

/** A repeated request conflicts with its first, one way or another, and gets the result of that one instead. */
const send = async (ctx: Context, asked: Identity, admit: (tx: Tx) => Promise<Dispatch>): Promise<Verdict> =>
  dispatch(ctx, await inTransaction(ctx, admit).catch(async (error: unknown) => {
    const isConflict = error instanceof AppError && ERROR_STATUS[error.code] === 409
    const first = isConflict ? await commandModel.findByRequest(ctx.db, asked.requestId) : undefined
    if (first?.carId !== asked.carId || first.command !== asked.command || first.rentalId !== (asked.rentalId ?? first.rentalId)) {
      throw error
    }
    return { command: first }
  }))

export const sendAsDriver = async (ctx: Context, userId: string, rentalId: string, request: CommandRequest): Promise<Verdict> => {
  const { requestId, command } = request
  const createdAt = ctx.clock.now()
  return send(ctx, request, async (tx) => {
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
  return send(ctx, order, async (tx) => {
    const held = await holdCar(tx, carId, (await rentalModel.findActive(tx.db, { carId }))?.id ?? null)
    if (hasActiveRental(held)) {
      requireAllowed(held, command, createdAt)
    } else if (isRented(held.car)) {
      throw new AppError('car_busy')
    }
    await record(tx)
    return store(tx, held, { requestId, command, createdAt, byStaff: true })
  })
}
