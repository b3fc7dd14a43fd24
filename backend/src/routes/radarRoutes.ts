import { radarApi } from '@hvilina/types'
import * as radarController from '../controllers/radarController'
import { signedIn } from '../middlewares/guards'
import { route } from './route'

export default [
  route(radarApi.read, signedIn, radarController.read),
  route(radarApi.start, signedIn, radarController.start),
  route(radarApi.stop, signedIn, radarController.stop),
]
