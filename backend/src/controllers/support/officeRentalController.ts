import type { officeRentalApi, Operator } from '@hvilina/types'
import * as ReceiptService from '../../services/billing/ReceiptService'
import * as AdjustmentService from '../../services/support/AdjustmentService'
import * as InterventionService from '../../services/support/InterventionService'
import * as RentalListService from '../../services/support/RentalListService'
import * as StoryService from '../../services/support/StoryService'
import sendReceiptPdf from '../billing/sendReceiptPdf'
import type { Controller } from '../controller'

type Serves<Name extends keyof typeof officeRentalApi> = Controller<typeof officeRentalApi[Name], Operator>

interface ReasonedCall {
  caller: Operator
  params: { id: string }
  body: { reason: string }
}

const intervention = ({ caller, params, body }: ReasonedCall): InterventionService.Intervention =>
  ({ operator: caller, rentalId: params.id, reason: body.reason })

export const list: Serves<'list'> = (ctx, { query }) => RentalListService.list(ctx, query)

export const story: Serves<'story'> = (ctx, { params }) => StoryService.tell(ctx, params.id)

export const receipt: Serves<'receipt'> = async (ctx, { params, voice }) =>
  sendReceiptPdf(ctx, await ReceiptService.read(ctx, params.id), voice)

export const command: Serves<'command'> = (ctx, call) => InterventionService.command(ctx, intervention(call), call.body)

export const waiveArrival: Serves<'waiveArrival'> = (ctx, call) => InterventionService.waiveArrival(ctx, intervention(call))

export const cancel: Serves<'cancel'> = (ctx, call) => InterventionService.cancel(ctx, intervention(call))

export const previewEnd: Serves<'previewEnd'> = (ctx, { params, body }) => InterventionService.previewEnd(ctx, params.id, body)

export const end: Serves<'end'> = (ctx, call) => InterventionService.end(ctx, intervention(call), call.body)

export const decideProblem: Serves<'decideProblem'> = (ctx, call) =>
  InterventionService.decideProblem(ctx, intervention(call), call.body.outcome)

export const fine: Serves<'fine'> = (ctx, { caller, params, body }) => AdjustmentService.fine(ctx, caller, params.id, body)
