import { accountApi, noticeApi, photoApi, sessionApi } from '@hvilina/types'
import * as accountController from '../controllers/accounts/accountController'
import * as noticeController from '../controllers/accounts/noticeController'
import * as photoController from '../controllers/accounts/photoController'
import * as sessionController from '../controllers/accounts/sessionController'
import { anyone, evenIfBlocked, signedIn } from '../middlewares/guards'
import { route } from './route'

export default [
  route(noticeApi.poll, evenIfBlocked, noticeController.poll),
  route(noticeApi.inbox, evenIfBlocked, noticeController.inbox),
  route(noticeApi.markRead, evenIfBlocked, noticeController.markRead),

  route(accountApi.me, evenIfBlocked, accountController.me),
  route(accountApi.setPreferences, evenIfBlocked, accountController.setPreferences),

  route(accountApi.requestCode, anyone, sessionController.requestCode),
  route(accountApi.verifyCode, anyone, sessionController.verifyCode),
  route(accountApi.signOut, evenIfBlocked, sessionController.signOut),
  route(sessionApi.list, evenIfBlocked, sessionController.list),
  route(sessionApi.endOthers, evenIfBlocked, sessionController.endOthers),

  route(photoApi.upload, signedIn, photoController.upload),
  route(photoApi.download, evenIfBlocked, photoController.download),
]
