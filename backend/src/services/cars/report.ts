import type { Telemetry } from '@hvilina/types'

/** What a car said of itself, in telemetry or in a reply, and when, in milliseconds since the epoch. */
export type Report = Omit<Telemetry, 'at'> & { ms: number }

export type HeardReport = Report & { telematicsId: string }
