import { useEffect } from 'react'
import useMe from '@/hooks/useMe'
import useOnline from '@/hooks/useOnline'
import { translate } from '@/lang/i18n'
import { deliverPurchase } from '@/stores/purchaseStore'
import { isUnanswered } from '@/utils/failure'
import * as toast from '@/utils/toast'

/** Sends an undelivered store receipt again at each start, and whenever the network comes back. */
const useResendPurchases = (): void => {
  const userId = useMe().data?.id
  const online = useOnline()
  useEffect(() => {
    if (userId && online) {
      deliverPurchase(userId).then(
        (delivered) => delivered && toast.success(translate('billing.pass.ready')),
        (error: unknown) => isUnanswered(error) || toast.failure(error),
      )
    }
  }, [userId, online])
}

export default useResendPurchases
