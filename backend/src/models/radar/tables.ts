import type { RadarRequest } from '@hvilina/types'

export interface RadarRow extends RadarRequest {
  userId: string
  expiresAt: Date
}

export interface RadarTables {
  radars: RadarRow
}
