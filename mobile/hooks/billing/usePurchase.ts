import { useIsMutating, useMutation } from '@tanstack/react-query'
import useAdapters from '@/hooks/useAdapters'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { deliverPurchase, keepPurchase, useUndeliveredPurchase } from '@/stores/purchaseStore'
import * as toast from '@/utils/toast'

const mutationKey = ['purchase']

interface PassPurchase {
  busy: boolean
  /** The store has the money, and the server has not heard of it yet. */
  undelivered: boolean
  /** Pays for this tariff's Pass and delivers the receipt. With no tariff, it only delivers the one that is kept. */
  buy: (tariffId?: string) => void
}

const usePurchase = (onDelivered?: () => void): PassPurchase => {
  const t = useT()
  const { purchases } = useAdapters()
  const userId = useMe().data?.id
  const kept = useUndeliveredPurchase(userId)
  const busy = useIsMutating({ mutationKey }) > 0
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async ({ buyerId, tariffId }: { buyerId: string, tariffId?: string }) => {
      const receipt = tariffId && await purchases?.buyPass(tariffId)
      if (tariffId && receipt) {
        keepPurchase(buyerId, { tariffId, receipt })
      }
      return deliverPurchase(buyerId)
    },
    onSuccess: (delivered) => {
      if (delivered) {
        toast.success(t('billing.pass.ready'))
        onDelivered?.()
      }
    },
    onError: toast.failure,
  })
  return { busy, undelivered: kept !== undefined && !busy, buy: (tariffId) => userId && mutate({ buyerId: userId, tariffId }) }
}

export default usePurchase
