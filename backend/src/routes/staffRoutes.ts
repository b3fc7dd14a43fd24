import { auditApi, firstRunApi, helpApi, officeSessionApi, operatorApi, pricingApi, searchApi } from '@hvilina/types'
import * as deskController from '../controllers/staff/deskController'
import * as operatorController from '../controllers/staff/operatorController'
import * as pricingController from '../controllers/staff/pricingController'
import * as sessionController from '../controllers/staff/sessionController'
import { anyone } from '../middlewares/guards'
import staff from '../middlewares/staff'
import { route } from './route'

export default [
  route(helpApi.texts, anyone, pricingController.helpTexts),

  route(officeSessionApi.signIn, anyone, sessionController.signIn),
  route(officeSessionApi.invitation, anyone, sessionController.invitation),
  route(officeSessionApi.join, anyone, sessionController.join),
  route(officeSessionApi.me, staff('overview'), sessionController.me),
  route(officeSessionApi.signOut, staff('overview'), sessionController.signOut),

  route(searchApi.find, staff('overview'), deskController.search),
  route(firstRunApi.read, staff('overview'), deskController.firstRun),

  route(operatorApi.list, staff('staff'), operatorController.list),
  route(operatorApi.invite, staff('staff'), operatorController.invite),
  route(operatorApi.setRole, staff('staff'), operatorController.setRole),
  route(operatorApi.setDisabled, staff('staff'), operatorController.setDisabled),
  route(operatorApi.reset, staff('staff'), operatorController.reset),
  route(auditApi.list, staff('staff'), operatorController.auditLog),

  route(pricingApi.setTariff, staff('pricing'), pricingController.setTariff),
  route(pricingApi.withdrawTariff, staff('pricing'), pricingController.withdrawTariff),
  route(pricingApi.addPlace, staff('pricing'), pricingController.addPlace),
  route(pricingApi.editPlace, staff('pricing'), pricingController.editPlace),
  route(pricingApi.removePlace, staff('pricing'), pricingController.removePlace),
  route(pricingApi.promos, staff('pricing'), pricingController.promos),
  route(pricingApi.addPromo, staff('pricing'), pricingController.addPromo),
  route(pricingApi.editPromo, staff('pricing'), pricingController.editPromo),
  route(pricingApi.setInsurance, staff('pricing'), pricingController.setInsurance),
]
