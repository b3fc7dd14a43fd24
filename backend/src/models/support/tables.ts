import type { ChargeKind } from '@hvilina/types'
import type { GeneratedAlways, Selectable } from 'kysely'

/** A dispute is the driver's words and ours to them, so the whole of it goes with their account. */
interface DisputesTable {
  id: string
  seq: GeneratedAlways<number>
  userId: string
  rentalId: string
  about: ChargeKind
  chargeId: string | null
  text: string
  createdAt: Date
  answer: string | null
  resolvedAt: Date | null
  creditNote: number | null
}

export interface SupportTables {
  disputes: DisputesTable
}

export type StoredDispute = Selectable<DisputesTable>
