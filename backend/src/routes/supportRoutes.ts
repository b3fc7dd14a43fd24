import { correctionApi, disputeApi, officeDisputeApi, officeRentalApi, paymentsApi } from '@hvilina/types'
import * as correctionController from '../controllers/support/correctionController'
import * as disputeController from '../controllers/support/disputeController'
import * as officeRentalController from '../controllers/support/officeRentalController'
import * as paymentsController from '../controllers/support/paymentsController'
import { evenIfBlocked } from '../middlewares/guards'
import staff from '../middlewares/staff'
import { route } from './route'

export default [
  route(disputeApi.list, evenIfBlocked, disputeController.listOwn),
  route(disputeApi.open, evenIfBlocked, disputeController.open),

  route(officeDisputeApi.list, staff('drivers'), disputeController.list),
  route(officeDisputeApi.count, staff('drivers'), disputeController.count),
  route(officeDisputeApi.resolve, staff('drivers'), disputeController.resolve),

  route(officeRentalApi.list, staff('drivers'), officeRentalController.list),
  route(officeRentalApi.story, staff('drivers'), officeRentalController.story),
  route(officeRentalApi.receipt, staff('drivers'), officeRentalController.receipt),
  route(officeRentalApi.command, staff('drivers'), officeRentalController.command),
  route(officeRentalApi.waiveArrival, staff('drivers'), officeRentalController.waiveArrival),
  route(officeRentalApi.cancel, staff('drivers'), officeRentalController.cancel),
  route(officeRentalApi.previewEnd, staff('drivers'), officeRentalController.previewEnd),
  route(officeRentalApi.end, staff('drivers'), officeRentalController.end),
  route(officeRentalApi.decideProblem, staff('drivers'), officeRentalController.decideProblem),
  route(officeRentalApi.fine, staff('drivers'), officeRentalController.fine),

  route(correctionApi.preview, staff('drivers'), correctionController.preview),
  route(correctionApi.correct, staff('drivers'), correctionController.correct),

  route(paymentsApi.charges, staff('books'), paymentsController.charges),
  route(paymentsApi.refunds, staff('books'), paymentsController.refunds),
  route(paymentsApi.debts, staff('books'), paymentsController.debts),
  route(paymentsApi.debtByAge, staff('books'), paymentsController.debtByAge),
  route(paymentsApi.export, staff('books'), paymentsController.exportCsv),
]
