import { LIMITS } from '@hvilina/rules'
import { carTopic } from '@hvilina/types'
import mqtt from 'mqtt'
import { createRadio } from './radio'
import StreetCar from './StreetCar'

/** How long the run waits for a reply, in place of 15 s: longer where one is known to be on its way. */
const PATIENCE_MS = { unanswered: 600, answered: 2600 }

export const startFleet = async (brokerUrl, rows, { clock, tally, randomFor }) => {
  const client = await mqtt.connectAsync(brokerUrl)
  client.stream.setNoDelay(true)
  const answered = new Set()
  const expired = new Set()

  const newCar = ({ id, telematicsId, lat, lng }) => {
    const luck = { tally, random: randomFor(id) }
    const publishOn = (channel) => (message) => {
      answered.add(message.requestId)
      if (client.connected) {
        client.publish(carTopic(telematicsId, channel), JSON.stringify(message))
      }
    }
    const radios = { replies: createRadio('reply', publishOn('replies'), luck), telemetry: createRadio('report', publishOn('telemetry'), luck) }
    return new StreetCar(id, { lat, lng }, clock, radios)
  }
  const cars = new Map(rows.map((row) => [row.id, newCar(row)]))

  client.on('message', (_topic, payload) => {
    const command = JSON.parse(payload)
    if (!expired.has(command.requestId)) {
      cars.get(command.carId).hear(command)
    }
  })
  await client.subscribeAsync(carTopic('+', 'commands'))

  return {
    cars,
    passTime: () => cars.forEach((car) => car.passTime()),
    /** Has commands that are getting no answer run out early, at the car first and then at the server. */
    expireCommands: async (db) => {
      for (const { requestId, givesUpAt } of await db.selectFrom('commands').selectAll().where('status', '=', 'sent').execute()) {
        const ageMs = Date.now() - (givesUpAt.getTime() - LIMITS.commandTimeoutMs)
        if (!expired.has(requestId) && ageMs > PATIENCE_MS[answered.has(requestId) ? 'answered' : 'unanswered']) {
          expired.add(requestId)
          await db.updateTable('commands').set({ givesUpAt: new Date() }).where('requestId', '=', requestId).execute()
        }
      }
    },
    close: () => client.endAsync(true),
  }
}
