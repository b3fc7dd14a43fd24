import { systemApi } from '@hvilina/types'
import * as systemController from '../controllers/systemController'
import { anyone } from '../middlewares/guards'
import { route } from './route'

export default [
  route(systemApi.health, anyone, systemController.health),
  route(systemApi.alive, anyone, systemController.alive),
  route(systemApi.settings, anyone, systemController.settings),
]
