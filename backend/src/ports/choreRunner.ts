import type { ErrorCode } from '@hvilina/types'

export interface ChoreOrder {
  name: string
  args: unknown[]
}

/** An error loses its class and its fields between threads, so a refusal travels as a value. */
export type ChoreOutcome = { result: unknown } | { refusal: ErrorCode, details?: Record<string, unknown> }

/** Does long computing away from the event loop. Orders and outcomes are copied as `structuredClone` copies. */
export type ChoreRunner = (order: ChoreOrder) => Promise<ChoreOutcome>
