import { bonusApi, cardApi, debtApi, passApi, receiptApi } from '@hvilina/types'
import * as bonusController from '../controllers/billing/bonusController'
import * as cardController from '../controllers/billing/cardController'
import * as passController from '../controllers/billing/passController'
import * as paymentController from '../controllers/billing/paymentController'
import { evenIfBlocked, signedIn } from '../middlewares/guards'
import { route } from './route'

export default [
  route(cardApi.list, evenIfBlocked, cardController.list),
  route(cardApi.form, evenIfBlocked, cardController.form),
  route(cardApi.link, evenIfBlocked, cardController.link),
  route(cardApi.makeDefault, evenIfBlocked, cardController.makeDefault),
  route(cardApi.remove, evenIfBlocked, cardController.remove),
  route(debtApi.pay, evenIfBlocked, paymentController.payDebt),
  route(receiptApi.read, evenIfBlocked, paymentController.receipt),
  route(passApi.list, evenIfBlocked, passController.list),
  route(passApi.redeem, signedIn, passController.redeem),
  route(bonusApi.list, signedIn, bonusController.list),
  route(bonusApi.redeem, signedIn, bonusController.redeem),
]
