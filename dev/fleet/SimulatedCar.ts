import { MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import type { CarCommand, CarReply, CommandName, Telemetry } from '@hvilina/types'
import type { Waypoint } from '../city/router'
import type { CarChange, CarStatus } from '../console/consoleApi'
import { type Journey, planJourney } from './journey'

const MOVING_REPORT_MS = 5 * SECOND_MS
const RESTING_REPORT_MS = MINUTE_MS

export type Readings = Omit<Telemetry, 'at' | 'odometerKm'> & { odometerKm: number }

export interface CarSetup {
  readings: Readings
  fullRangeKm: number
  now: () => number
  send: (telemetry: Telemetry) => void
}

/** A car with its telematics unit. It has no timers: it does what is due by the shared clock whenever it is asked to catch up. */
export default class SimulatedCar {
  private readings: Readings
  private manner: Pick<CarStatus, 'reply' | 'delayMs'> = { reply: 'ok', delayMs: 0 }
  private drive: { journey: Journey, drivenKm: number } | null = null
  private reportedAt = -Infinity

  constructor(private readonly setup: CarSetup) {
    this.readings = setup.readings
  }

  get status(): CarStatus {
    return { ...this.readings, ...this.manner, arrivesAt: this.drive && new Date(this.drive.journey.arrival.at).toISOString() }
  }

  /** A car on the move leaves every report that it would have sent; one at rest sends only the latest. */
  catchUp(): void {
    const now = this.setup.now()
    while (this.drive && this.nextReportAt(this.drive.journey) <= now) {
      this.moveOn(this.nextReportAt(this.drive.journey))
    }
    if (now - this.reportedAt >= RESTING_REPORT_MS) {
      this.report()
    }
  }

  /** Being put somewhere else, or switched off, ends a drive. */
  change({ reply = this.manner.reply, delayMs = this.manner.delayMs, ...readings }: CarChange): void {
    this.catchUp()
    if (readings.ignitionOff || readings.lat !== undefined || readings.lng !== undefined) {
      this.readings.ignitionOff ||= this.drive !== null
      this.drive = null
    }
    this.manner = { reply, delayMs }
    this.readings = { ...this.readings, ...readings }
    this.report()
  }

  driveAlong(routeFrom: (start: Readings) => Waypoint[]): void {
    this.change({ doorsClosed: true, ignitionOff: false })
    this.drive = { journey: planJourney(this.readings, routeFrom(this.readings), this.reportedAt), drivenKm: 0 }
  }

  /** Returns the reply to send, if any. A change of the lock has been reported by then. */
  obey({ command, requestId, expiresAt }: CarCommand, sentAt: number): CarReply | null {
    const { reply, delayMs } = this.manner
    // Winding the clock on meanwhile does not make a command's way any longer.
    const receivedAt = Math.min(this.setup.now(), sentAt + delayMs)
    if (reply === 'silent' || receivedAt > Date.parse(expiresAt)) {
      return null
    }
    this.catchUp()
    const ok = reply !== 'refuse' && this.allows(command)
    if (ok) {
      this.change({ locked: command !== 'unlock' })
    }
    const { lat, lng, fuelPct, doorsClosed, ignitionOff } = this.readings
    return reply === 'lost' ? null : { requestId, ok, lat, lng, fuelPct, doorsClosed, ignitionOff }
  }

  /** Sends the readings as they are, but for `overrides`, which the car itself forgets. */
  report(overrides: Partial<Telemetry> = {}, at = this.setup.now()): void {
    this.reportedAt = at
    this.setup.send({ ...this.readings, at: new Date(at).toISOString(), ...overrides })
  }

  private allows(command: CommandName): boolean {
    const { doorsClosed, ignitionOff } = this.readings
    return { unlock: true, lock: doorsClosed, end: doorsClosed && ignitionOff }[command]
  }

  private nextReportAt({ arrival }: Journey): number {
    return Math.min(this.reportedAt + MOVING_REPORT_MS, Math.max(this.reportedAt, arrival.at))
  }

  private moveOn(time: number): void {
    if (!this.drive) {
      return
    }
    const { journey, drivenKm } = this.drive
    const { lat, lng, km } = journey.milestoneAt(time)
    const arrived = time >= journey.arrival.at
    const odometerKm = this.readings.odometerKm + km - drivenKm
    const fuelPct = Math.max(0, this.readings.fuelPct - 100 * (km - drivenKm) / this.setup.fullRangeKm)
    this.readings = { ...this.readings, lat, lng, odometerKm, fuelPct, ignitionOff: arrived }
    this.drive = arrived ? null : { journey, drivenKm: km }
    this.report({}, time)
  }
}
