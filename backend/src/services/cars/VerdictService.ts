import { setTimeout as sleep } from 'node:timers/promises'
import { isBooking, replyRefusal, zoneRefusal } from '@hvilina/rules'
import type { CarReply, Refusal } from '@hvilina/types'
import type { CarRow } from '../../models/fleet/tables'
import * as alertModel from '../../models/rentals/alertModel'
import * as commandModel from '../../models/rentals/commandModel'
import type { CommandRow } from '../../models/rentals/tables'
import { type Context, inTransaction, type Tx } from '../context'
import { close } from '../rentals/closing'
import { hasActiveRental, type HeldCar, type HeldRental, holdCar, save } from '../rentals/held'
import { hasClearlyLeft, hasRunSince, readingOf } from '../rentals/readings'
import { park, recordOnce, resumeDriving, startTrip } from '../rentals/transitions'
import { forgetOpenUnlock, isRented } from './carStates'
import { takeReport } from './report'

const HEAD_START_MS = 200

/** The reply that a car would give, going by what it last reported. */
export const replyFromTelemetry = ({ doorsClosed, ignitionOff, lat, lng, fuelPct }: CarRow, requestId: string, ok: boolean): CarReply =>
  ({ requestId, ok, doorsClosed, ignitionOff, lat, lng, fuelPct })

/** A reply changes nothing once another rental has the car, or, if it is late, once events have overtaken it. */
const isOutdated = async (tx: Tx, held: HeldCar, command: CommandRow): Promise<boolean> => {
  if (isRented(held.car) && !(hasActiveRental(held) && held.rental.id === command.rentalId)) {
    return true
  }
  const droveOn = command.command !== 'unlock' && hasRunSince(held.car, { runCount: command.runCount, ms: command.createdAt.getTime() })
  return command.status === 'unanswered' && (droveOn || await commandModel.isSuperseded(tx.db, command))
}

const updateCar = (tx: Tx, car: CarRow, command: CommandRow, reply: CarReply, obeyed: boolean): void => {
  const isUnlock = command.command === 'unlock'
  const isTimely = command.status === 'sent'
  const sentMs = command.createdAt.getTime()
  const newest = isTimely || car.reportedMs <= sentMs ? reply : replyFromTelemetry(car, reply.requestId, reply.ok)
  takeReport(car, { ms: Math.max(car.reportedMs, sentMs), locked: obeyed ? !isUnlock : car.locked, ...newest }, tx.zones)
  // A late lock may have been carried out before the open unlock, and a refusal speaks for its own command only.
  if (obeyed ? isTimely || isUnlock : isTimely && car.openUnlock === command.id) {
    forgetOpenUnlock(car)
  }
}

const updateRental = async (tx: Tx, held: HeldRental, command: CommandRow, refusal: Refusal | null): Promise<void> => {
  const { rental, car } = held
  if (command.command === 'unlock') {
    await (isBooking(rental.state) ? startTrip(tx, held, command.createdAt) : resumeDriving(tx, held))
  } else if (command.command === 'end' && refusal === null) {
    rental.lockedAt = tx.clock.now()
    close(tx, held, { at: command.createdAt, by: 'driver' })
  } else if (car.ignitionOff) {
    park(held, command.createdAt)
  }
}

const land = (tx: Tx, held: HeldCar, command: CommandRow): CommandRow => {
  if (held.car.commandInFlight === command.id) {
    held.car.commandInFlight = null
  }
  held.landed = command
  tx.afterCommit('Waking a request', async (ctx) => ctx.verdicts.send(command.requestId, { command, left: held.rental ? held : undefined }))
  return command
}

const answer = async (tx: Tx, held: HeldCar, command: CommandRow, reply: CarReply, answeredBy: CommandRow['answeredBy']): Promise<void> => {
  const outdated = await isOutdated(tx, held, command)
  let refusal = replyRefusal(command.command, reply)
  if (!outdated) {
    const obeyed = refusal === null
    updateCar(tx, held.car, command, reply, obeyed)
    refusal ??= command.command === 'end' ? zoneRefusal(tx.zones, held.car) : null
    if (hasActiveRental(held) && !held.car.ignitionOff) {
      resumeDriving(tx, held)
    }
    if (hasActiveRental(held) && obeyed) {
      await updateRental(tx, held, command, refusal)
    }
  }
  const verdict = refusal ? 'refused' : 'confirmed'
  const status = outdated && command.status === 'unanswered' ? command.status : verdict
  land(tx, held, { ...command, status, reply, refusal, answeredBy, answeredAt: tx.clock.now() })
}

/** Works on a command under the locks of its rental and car, as it stands once they are held. */
const withCommand = <Result>(
  ctx: Context,
  read: CommandRow,
  work: (tx: Tx, held: HeldCar, command: CommandRow) => Promise<Result>,
): Promise<Result> => inTransaction(ctx, async (tx) => {
  const held = await holdCar(tx, read.carId, read.rentalId)
  const isUnchanged = held.car.commandInFlight === read.id
  const result = await work(tx, held, isUnchanged ? read : await commandModel.get(tx.db, read.id))
  await save(tx, held)
  return result
})

/** Every instance hears every reply, and the first applies it. The one whose request waits gets a head start, to spare the others. */
export const takeReply = async (ctx: Context, telematicsId: string, reply: CarReply): Promise<void> => {
  const awaited = ctx.verdicts.questionOf(reply.requestId)
  if (!awaited) {
    await sleep(HEAD_START_MS)
  }
  await ctx.telemetry.flush(telematicsId)
  const asked = awaited ?? await commandModel.findByRequest(ctx.db, reply.requestId)
  if (asked?.telematicsId !== telematicsId) {
    return
  }
  const wake = (command: CommandRow): void => ctx.verdicts.send(command.requestId, { command })
  if (asked.reply) {
    return wake(asked)
  }
  await withCommand(ctx, asked, async (tx, held, command) => (command.reply ? wake(command) : answer(tx, held, command, reply, 'reply')))
}

/** Telemetry that shows the car open, running or moving confirms an unlock as a reply would, so a lost reply is no free ride. */
export const confirmSeenUnlock = async (tx: Tx, held: HeldCar): Promise<void> => {
  const { car } = held
  if (!car.unlockSeen || car.openUnlock === null) {
    return
  }
  const command = await commandModel.findLastOpenUnlock(tx.db, car.id, car.openUnlock)
  if (command) {
    const { locked } = car
    await answer(tx, held, command, replyFromTelemetry(car, command.requestId, true), 'telemetry')
    car.locked = locked
  }
  forgetOpenUnlock(car)
}

/** A time-out means unknown: the car may still have obeyed. */
export const giveUp = (ctx: Context, overdue: CommandRow): Promise<CommandRow> => withCommand(ctx, overdue, async (tx, held, command) => {
  if (command.status !== 'sent') {
    return command
  }
  if (command.command === 'unlock') {
    held.car.unlockLapsedMs = tx.clock.now().getTime()
  }
  if (hasActiveRental(held)) {
    const { rental, car } = held
    if (command.command === 'unlock' && isBooking(rental.state)) {
      recordOnce(rental, 'unlock_asked', command.createdAt)
    }
    if (command.command === 'lock' && car.locked && car.doorsClosed && car.ignitionOff) {
      park(held, command.createdAt)
    }
    if (command.command === 'end' && (!rental.unansweredEnd || hasClearlyLeft(car, rental.unansweredEnd))) {
      rental.unansweredEnd = { ...readingOf(car, command.createdAt), runCount: command.runCount, driverTold: false }
      await alertModel.raise(tx.db, { kind: 'end_unanswered', carId: car.id, rentalId: rental.id }, tx.clock.now())
    }
  }
  return land(tx, held, { ...command, status: 'unanswered' })
})

/** For commands whose server died while it waited. */
export const giveUpOverdue = async (ctx: Context): Promise<void> => {
  for (const command of await commandModel.listOverdue(ctx.db)) {
    await giveUp(ctx, command)
  }
}
