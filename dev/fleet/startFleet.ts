import { SECOND_MS } from '@hvilina/rules'
import { type CarChannel, carCommandSchema, carTopic, type Telemetry } from '@hvilina/types'
import mqtt from 'mqtt'
import SimulatedCar, { type CarSetup } from './SimulatedCar'

const BLANK_REPORT: Telemetry = {
  at: new Date(0).toISOString(), lat: 0, lng: 0, fuelPct: 0, locked: true, doorsClosed: true, ignitionOff: true,
}

export interface FleetCar extends Pick<CarSetup, 'readings' | 'fullRangeKm'> {
  id: string
  telematicsId: string
}

export interface Fleet {
  /** Puts a car on the road. It reports when the fleet next catches up. */
  add: (car: FleetCar) => void
  car: (id: string) => SimulatedCar | undefined
  /** Every car sends what is due by the clock. */
  catchUp: () => void
  /** Sends a blank report from a unit that does not exist. */
  sendMark: (telematicsId: string) => void
  stop: () => Promise<void>
}

/** Simulated cars on the real protocol. They share one connection, where real units each have their own. */
export const startFleet = async (brokerUrl: string, now: () => number): Promise<Fleet> => {
  const client = await mqtt.connectAsync(brokerUrl)
  const byId = new Map<string, SimulatedCar>()
  const listeners = new Map<string, (payload: Buffer) => void>()

  const add = ({ id, telematicsId, ...setup }: FleetCar): void => {
    const publish = (channel: CarChannel, message: object | null): void => {
      if (message && client.connected) {
        client.publish(carTopic(telematicsId, channel), JSON.stringify(message))
      }
    }
    const car = new SimulatedCar({ ...setup, now, send: (telemetry) => publish('telemetry', telemetry) })
    byId.set(id, car)
    listeners.set(carTopic(telematicsId, 'commands'), (payload) => {
      const command = carCommandSchema.parse(JSON.parse(payload.toString()))
      const sentAt = now()
      setTimeout(() => publish('replies', car.obey(command, sentAt)), car.status.delayMs).unref()
    })
  }

  const catchUp = (): void => byId.forEach((car) => car.catchUp())
  const ticker = setInterval(catchUp, SECOND_MS)
  client.on('message', (topic, payload) => listeners.get(topic)?.(payload))
  await client.subscribeAsync(carTopic('+', 'commands'))

  return {
    add,
    car: (id) => byId.get(id),
    catchUp,
    sendMark: (telematicsId) => client.publish(carTopic(telematicsId, 'telemetry'), JSON.stringify(BLANK_REPORT)),
    stop: async () => {
      clearInterval(ticker)
      await client.endAsync(true)
    },
  }
}
