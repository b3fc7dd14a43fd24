import type { Duty, Endpoint, queueSizeSchema } from '@hvilina/types'
import type { ComponentType } from 'react'

export type QueueEndpoint = Pick<Endpoint, 'method' | 'path' | 'summary'> & { reply: typeof queueSizeSchema }

export interface PageRoute {
  path: string
  duty: Duty
  page: ComponentType
  /** Counts what waits on this page, for its badge in the sidebar. */
  queue?: QueueEndpoint
}
