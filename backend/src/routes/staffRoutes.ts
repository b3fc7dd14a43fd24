import { officeSessionApi } from '@hvilina/types'
import * as sessionController from '../controllers/staff/sessionController'
import staff from '../middlewares/staff'
import { route } from './route'

export default [
  route(officeSessionApi.me, staff('overview'), sessionController.me),
  route(officeSessionApi.signOut, staff('overview'), sessionController.signOut),
]
