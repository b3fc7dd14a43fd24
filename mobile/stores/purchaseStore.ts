import { passApi, type Purchase } from '@hvilina/types/driver'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import { failedWith } from '@/utils/failure'
import { createKeptStore } from './keptStore'

/** By user id: a purchase that is paid for and has not reached the server. It outlasts a sign-out, as its buyer may come back. */
const usePurchaseStore = createKeptStore<Record<string, Purchase | undefined>>('purchases', {})

export const useUndeliveredPurchase = (userId: string | undefined): Purchase | undefined =>
  usePurchaseStore((purchases) => (userId ? purchases[userId] : undefined))

export const keepPurchase = (userId: string, purchase: Purchase | undefined): void => {
  usePurchaseStore.setState({ [userId]: purchase })
}

/** Sends the kept purchase, and lets go of it only once the server has given its Pass or refused for good. False if there is none. */
export const deliverPurchase = async (userId: string): Promise<boolean> => {
  const body = usePurchaseStore.getState()[userId]
  if (!body) {
    return false
  }
  try {
    await call(passApi.redeem, { body })
  } catch (error) {
    if (failedWith(error, 'purchase_unconfirmed', 'purchase_used', 'invalid_input', 'too_large')) {
      keepPurchase(userId, undefined)
    }
    throw error
  }
  await refresh(passApi.list)
  keepPurchase(userId, undefined)
  return true
}
