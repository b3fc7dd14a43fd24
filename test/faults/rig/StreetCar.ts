/** A car as it really is, whatever the server believes of it. */
export default class StreetCar {
  /** Until time next passes, a `deaf` car hears and says nothing, and a `mute` one obeys and says nothing. */
  signal: 'good' | 'deaf' | 'mute' = 'good'
  locked = true
  /** When it last went from locked to open. */
  openedMs = 0
  /** When it last came to another place, by real time. */
  movedAt = 0
  private destination = null
  private odometerKm = 10_000
  private reportedMs = 0

  constructor(readonly id: string, public spot, private readonly clock, private readonly radios) {}

  hear({ command, requestId, expiresAt }) {
    if (this.signal === 'deaf' || Date.parse(expiresAt) < this.clock.nowMs()) {
      return
    }
    if (this.locked && command === 'unlock') {
      this.openedMs = this.clock.nowMs()
    }
    this.locked = command !== 'unlock'
    this.report()
    this.say('replies', { requestId, ok: true })
  }

  /** Starts the engine. The car is there, and switched off, once time has passed. */
  setOff(destination) {
    this.destination = destination
    this.report()
  }

  passTime() {
    if (this.destination) {
      this.spot = this.destination
      this.movedAt = performance.now()
      this.odometerKm += 4
      this.destination = null
    }
    this.signal = 'good'
    this.report()
    Object.values(this.radios).forEach((radio) => radio.deliverLate())
  }

  report() {
    this.reportedMs = Math.max(this.clock.nowMs(), this.reportedMs + 1)
    this.say('telemetry', { at: new Date(this.reportedMs).toISOString(), locked: this.locked, odometerKm: this.odometerKm })
  }

  private say(channel, message) {
    if (this.signal === 'good') {
      this.radios[channel].send({ ...message, ...this.spot, fuelPct: 80, doorsClosed: true, ignitionOff: !this.destination })
    }
  }
}
