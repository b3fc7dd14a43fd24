import { accountApi, cardApi, debtApi, rentalApi, type User } from '@hvilina/types/driver'
import { call } from './apiClient'
import { refresh } from './queries'

/** Reads again whatever a card or a payment can change. */
export const refreshPayments = (): Promise<void> => refresh(accountApi.me, cardApi.list, rentalApi.read, rentalApi.history)

/** A payment whose answer was lost may have gone through, so the screens are refreshed either way. */
export const payDebt = (): Promise<User> => call(debtApi.pay).finally(refreshPayments)
