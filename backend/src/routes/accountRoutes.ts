import { accountApi, applicantApi, driverApi, noticeApi, officePhotoApi, photoApi, sessionApi } from '@hvilina/types'
import * as accountController from '../controllers/accounts/accountController'
import * as applicantController from '../controllers/accounts/applicantController'
import * as driverController from '../controllers/accounts/driverController'
import * as noticeController from '../controllers/accounts/noticeController'
import * as photoController from '../controllers/accounts/photoController'
import * as sessionController from '../controllers/accounts/sessionController'
import { anyone, evenIfBlocked, signedIn } from '../middlewares/guards'
import staff from '../middlewares/staff'
import { route } from './route'

export default [
  route(noticeApi.poll, evenIfBlocked, noticeController.poll),
  route(noticeApi.inbox, evenIfBlocked, noticeController.inbox),
  route(noticeApi.markRead, evenIfBlocked, noticeController.markRead),

  route(accountApi.me, evenIfBlocked, accountController.me),
  route(accountApi.setPreferences, evenIfBlocked, accountController.setPreferences),
  route(accountApi.apply, signedIn, accountController.apply),
  route(accountApi.remove, evenIfBlocked, accountController.remove),

  route(accountApi.requestCode, anyone, sessionController.requestCode),
  route(accountApi.verifyCode, anyone, sessionController.verifyCode),
  route(accountApi.signOut, evenIfBlocked, sessionController.signOut),
  route(sessionApi.list, evenIfBlocked, sessionController.list),
  route(sessionApi.endOthers, evenIfBlocked, sessionController.endOthers),

  route(photoApi.upload, signedIn, photoController.upload),
  route(photoApi.download, evenIfBlocked, photoController.download),
  route(officePhotoApi.download, staff('overview'), photoController.downloadAsStaff),

  route(applicantApi.list, staff('drivers'), applicantController.list),
  route(applicantApi.count, staff('drivers'), applicantController.count),
  route(applicantApi.approve, staff('drivers'), applicantController.approve),
  route(applicantApi.reject, staff('drivers'), applicantController.reject),

  route(driverApi.list, staff('drivers'), driverController.list),
  route(driverApi.file, staff('drivers'), driverController.file),
  route(driverApi.bonuses, staff('drivers'), driverController.bonuses),
  route(driverApi.credit, staff('drivers'), driverController.credit),
  route(driverApi.writeOff, staff('drivers'), driverController.writeOff),
  route(driverApi.block, staff('drivers'), driverController.block),
  route(driverApi.unblock, staff('drivers'), driverController.unblock),
  route(driverApi.changePhone, staff('drivers'), driverController.changePhone),
]
