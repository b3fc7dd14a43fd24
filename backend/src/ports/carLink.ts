import type { CarCommand, CarReply, Telemetry } from '@hvilina/types'

export type CarListener<Message> = (telematicsId: string, message: Message) => void

export interface CarLink {
  /** Sends now or never, and says which: a command that waited in a queue would open an unattended car. */
  send: (telematicsId: string, command: CarCommand) => boolean
  /** Each resolves once messages flow, or at once while the link is down. `null` stops listening. */
  listenToReplies: (listener: CarListener<CarReply> | null) => Promise<void>
  listenToTelemetry: (listener: CarListener<Telemetry> | null) => Promise<void>
  isUp: () => boolean
}
