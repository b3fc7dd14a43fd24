import { rentalApi } from '@hvilina/types'
import * as rentalController from '../controllers/rentalController'
import { evenIfBlocked, signedIn } from '../middlewares/guards'
import { route } from './route'

export default [
  route(rentalApi.current, evenIfBlocked, rentalController.current),
  route(rentalApi.command, evenIfBlocked, rentalController.command),
  route(rentalApi.book, signedIn, rentalController.book),
  route(rentalApi.cancel, signedIn, rentalController.cancel),
  route(rentalApi.read, evenIfBlocked, rentalController.read),
  route(rentalApi.track, evenIfBlocked, rentalController.track),
  route(rentalApi.history, evenIfBlocked, rentalController.history),
  route(rentalApi.quote, signedIn, rentalController.quote),
  route(rentalApi.arrive, signedIn, rentalController.arrive),
  route(rentalApi.inspect, signedIn, rentalController.inspect),
  route(rentalApi.insure, signedIn, rentalController.insure),
  route(rentalApi.reportProblem, signedIn, rentalController.reportProblem),
  route(rentalApi.fuelCard, signedIn, rentalController.fuelCard),
  route(rentalApi.rate, signedIn, rentalController.rate),
]
