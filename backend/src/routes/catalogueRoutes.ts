import { fleetApi } from '@hvilina/types'
import * as catalogueController from '../controllers/catalogueController'
import { anyone } from '../middlewares/guards'
import { route } from './route'

export default [
  route(fleetApi.cars, anyone, catalogueController.cars),
  route(fleetApi.zones, anyone, catalogueController.zones),
  route(fleetApi.tariffs, anyone, catalogueController.tariffs),
  route(fleetApi.places, anyone, catalogueController.places),
]
