import { SECOND_MS } from '@hvilina/rules'
import { type CarChannel, carCommandSchema, carTopic } from '@hvilina/types'
import mqtt from 'mqtt'
import SimulatedCar, { type CarSetup } from './SimulatedCar'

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
  /** Resolves once the broker has all that the cars have sent. */
  flush: () => Promise<void>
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
      setTimeout(() => publish('replies', car.obey(command)), car.status.delayMs).unref()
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
    flush: async () => {
      await client.publishAsync('simulator/flush', '', { qos: 1 })
    },
    stop: async () => {
      clearInterval(ticker)
      await client.endAsync(true)
    },
  }
}
