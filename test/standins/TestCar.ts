import { setTimeout as sleep } from 'node:timers/promises'

/** A car's telematics unit that a test scripts. `publish(channel, message)` resolves once the backend has heard the message. */
export default class TestCar {
  /** `refuse` answers ok false, `silent` does nothing, `lost` obeys and only reports, `mute` obeys and says nothing at all. */
  mode: 'ok' | 'refuse' | 'silent' | 'lost' | 'mute' = 'ok'
  delayMs = 0
  /** Every command that reached the car, oldest first. */
  received = []
  /** Resolves once the car has done whatever it does about the last command. */
  handled
  condition

  constructor(readonly id: string, position, private readonly backend, private readonly publish) {
    this.condition = { ...position, fuelPct: 80, odometerKm: 10_000, locked: true, doorsClosed: true, ignitionOff: true }
  }

  hear(command) {
    return this.handled = this.handle(command)
  }

  private async handle(command) {
    const { mode, delayMs } = this
    this.received.push(command)
    if (mode === 'silent' || Date.parse(command.expiresAt) < this.backend.clock.now().getTime()) {
      return
    }
    await sleep(delayMs)
    if (mode !== 'refuse') {
      const { doorsClosed, ignitionOff } = this.condition
      this.condition.locked = command.command !== 'unlock' && doorsClosed && (ignitionOff || command.command === 'lock')
    }
    if (mode !== 'mute') {
      await (mode === 'lost' ? this.report() : this.reply(command, { ok: mode === 'ok' }))
    }
  }

  async reply({ requestId }, fields = {}) {
    const { odometerKm, locked, ...condition } = this.condition
    await this.publish('replies', { requestId, ok: true, ...condition, ...fields })
    await this.backend.settle()
  }

  /** Sends one report with these values, and stays as it was. */
  async report(fields = {}) {
    await this.publish('telemetry', { at: this.backend.clock.now().toISOString(), ...this.condition, ...fields })
    await this.backend.settle()
  }

  /** The car is now so, and has said it twice, so that a jump is believed. */
  async become(condition) {
    Object.assign(this.condition, condition)
    await this.report()
    await this.report()
  }
}
