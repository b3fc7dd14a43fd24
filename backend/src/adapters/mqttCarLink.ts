import type { Socket } from 'node:net'
import { type CarChannel, carReplySchema, carTopic, telemetrySchema } from '@hvilina/types'
import mqtt from 'mqtt'
import type { z } from 'zod'
import type { CarLink, CarListener } from '../ports'
import type { Logger } from '../utils/logger'

const MAX_MESSAGE_BYTES = 2048

interface MqttCarLink extends CarLink {
  close: () => Promise<void>
}

/** Resolves after the first attempt to connect, whatever came of it: the client keeps trying. */
export const connectCarLink = async (url: string, log: Logger): Promise<MqttCarLink> => {
  // With a clean session, QoS 0 and no offline queue, neither this client nor the broker keeps a command for later.
  const client = mqtt.connect(url, {
    protocolVersion: 4, clean: true, queueQoSZero: false, resubscribe: false, reconnectOnConnackError: true, keepalive: 15,
  })
  const receivers = new Map<string, CarListener<Buffer>>()

  const warn = (error: unknown): void => log.warn('The broker link failed', { error })
  const subscribe = (channel: string): Promise<unknown> => client.subscribeAsync(carTopic('+', channel as CarChannel), { qos: 1 }).catch(warn)

  client.on('error', warn)
  client.on('connect', () => {
    // Nagle's algorithm would add some 40 ms to each leg of a command.
    (client.stream as Partial<Socket>).setNoDelay?.(true)
    receivers.forEach((_, channel) => subscribe(channel))
  })
  client.on('message', (topic, payload, { retain }) => {
    const [, telematicsId = '', channel = ''] = topic.split('/')
    try {
      if (retain || payload.length > MAX_MESSAGE_BYTES || topic.includes('\0')) {
        throw new Error('It is retained, too long or on a malformed topic')
      }
      receivers.get(channel)?.(telematicsId, payload)
    } catch (error) {
      log.warn('A message from a car was dropped', { topic, cause: (error as Error).message })
    }
  })

  const listenTo = <Message>(channel: CarChannel, schema: z.ZodType<Message>) => async (listener: CarListener<Message> | null) => {
    if (listener) {
      receivers.set(channel, (telematicsId, payload) => listener(telematicsId, schema.parse(JSON.parse(payload.toString()))))
    } else {
      receivers.delete(channel)
    }
    if (client.connected) {
      await (listener ? subscribe(channel) : client.unsubscribeAsync(carTopic('+', channel)).catch(warn))
    }
  }

  await new Promise<unknown>((resolve) => client.once('connect', resolve).once('close', () => resolve(null)))
  return {
    send: (telematicsId, command) => {
      if (client.connected) {
        client.publish(carTopic(telematicsId, 'commands'), JSON.stringify(command), { qos: 0, retain: false })
      }
      return client.connected
    },
    listenToReplies: listenTo('replies', carReplySchema),
    listenToTelemetry: listenTo('telemetry', telemetrySchema),
    isUp: () => client.connected,
    close: () => client.endAsync(true),
  }
}
