import { z } from 'zod'
import { byIdSchema, countSchema, instantSchema, kopecksSchema } from '../../common'
import type { Api } from '../../endpoint'
import { billLineSchema } from '../bill'
import { creditNoteSchema } from './charges'

const sellerSchema = z.object({ name: z.string(), taxId: z.string(), address: z.string(), email: z.string() })

/** The rental, as its receipt describes it. */
const receiptTripSchema = z.object({
  rentalNumber: countSchema,
  model: z.string(),
  plate: z.string(),
  bookedAt: instantSchema,
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** When the car confirmed that it was locked. */
  lockedAt: instantSchema.nullable(),
  distanceKm: z.number(),
  lines: z.array(billLineSchema),
})
export type ReceiptTrip = z.infer<typeof receiptTripSchema>

/** What every numbered paper carries. */
const paperSchema = z.object({
  number: z.string(),
  issuedAt: instantSchema,
  seller: sellerSchema,
  /** ISO 4217 code. */
  currency: z.string(),
  vatPct: z.number(),
  /** The part of the amount that is VAT. */
  vat: kopecksSchema,
})
export type Paper = z.infer<typeof paperSchema>

const laterPaperSchema = z.discriminatedUnion('kind', [
  paperSchema.extend({ kind: z.literal('fine'), amount: kopecksSchema, reason: z.string().nullable() }),
  paperSchema.extend({ kind: z.literal('credit'), corrects: z.string(), ...creditNoteSchema.shape }),
])
export type LaterPaper = z.infer<typeof laterPaperSchema>

const receiptSchema = paperSchema.extend({
  ...receiptTripSchema.shape,
  costTotal: kopecksSchema,
  bonusUsed: kopecksSchema,
  cash: kopecksSchema,
  /** The receipts for fines and the credit notes that followed, oldest first. All the rest never changes. */
  later: z.array(laterPaperSchema),
}).meta({ id: 'Receipt' })
export type Receipt = z.infer<typeof receiptSchema>

export const receiptApi = {
  read: {
    method: 'get',
    path: '/rentals/:id/receipt',
    summary: 'The receipt of a closed rental; a PDF with `Accept: application/pdf`',
    params: byIdSchema,
    reply: receiptSchema,
    download: 'application/pdf',
  },
} as const satisfies Api
