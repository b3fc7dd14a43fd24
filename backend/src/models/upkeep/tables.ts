import type { DamageSource, DamageStatus, MapLayer, MapSource } from '@hvilina/types'

export interface DamageRow {
  id: string
  carId: string
  source: DamageSource
  rentalId: string | null
  status: DamageStatus
  note: string | null
  createdAt: Date
  changedAt: Date
}

export interface UpkeepTables {
  damage: DamageRow
  mapLayers: MapLayer
  mapSource: MapSource
}
