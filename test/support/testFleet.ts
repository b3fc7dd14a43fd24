import { carTopic } from '@hvilina/types'
import mqtt from 'mqtt'
import TestCar from '../standins/TestCar'
import { PLACES } from './testCity'
import { until } from './until'

/** Test cars on the backend's own broker. `tap` must wrap the backend's car link, so that a car knows when it has been heard. */
export const createTestFleet = () => {
  const cars = new Map<string, TestCar>()
  const sent = { replies: 0, telemetry: 0 }
  const heard = { replies: 0, telemetry: 0 }
  const answering = new Set()
  let client
  let backend

  const counting = (channel, listener) => listener && ((...message) => {
    listener(...message)
    heard[channel] += 1
  })

  const publisherOf = (telematicsId) => async (channel, message) => {
    const count = sent[channel] = Math.max(sent[channel], heard[channel]) + 1
    await client.publishAsync(carTopic(telematicsId, channel), JSON.stringify(message))
    await until(() => heard[channel] >= count)
  }

  return {
    tap: (link) => ({
      ...link,
      listenToReplies: (listener) => link.listenToReplies(counting('replies', listener)),
      listenToTelemetry: (listener) => link.listenToTelemetry(counting('telemetry', listener)),
    }),
    connect: async (running) => {
      backend = running
      client = await mqtt.connectAsync(backend.brokerUrl)
      client.stream.setNoDelay(true)
      client.on('message', (topic, payload) => answering.add(cars.get(topic.split('/')[1])?.hear(JSON.parse(payload))))
      await client.subscribeAsync(carTopic('+', 'commands'))
    },
    /** A free car in the centre, unless `columns` say otherwise. */
    add: async (columns = {}) => {
      const number = 1000 + cars.size
      const row = {
        id: `car-${number}`,
        plate: `${number} KM-7`,
        plateKey: `${number}KM7`,
        model: 'Volkswagen Polo',
        class: 'economy',
        body: 'saloon',
        telematicsId: `unit-${number}`,
        fullRangeKm: 600,
        updatedAt: backend.clock.now(),
        ...PLACES.centre,
        ...columns,
      }
      const car = new TestCar(row.id, { lat: row.lat, lng: row.lng }, backend, publisherOf(row.telematicsId))
      cars.set(row.telematicsId, car)
      await backend.ctx.db.insertInto('cars').values(row).execute()
      await car.report()
      return car
    },
    reportAll: () => Promise.all([...cars.values()].filter((car) => car.mode !== 'mute').map((car) => car.report())),
    close: async () => {
      await Promise.all(answering)
      await client.endAsync()
    },
  }
}
