import { SECOND_MS } from '@hvilina/rules'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import Banner from '@/components/ui/Banner'
import Dialog from '@/components/ui/Dialog'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useFormat from '@/hooks/useFormat'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import * as PaymentService from '@/services/PaymentService'
import * as toast from '@/utils/toast'

const POLL_MS = 10 * SECOND_MS

const OpenDebt = ({ amount }: { amount: number }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  // The server also tries the cards by itself.
  useMe({ refetchInterval: POLL_MS })
  const payment = useMutation({
    mutationFn: PaymentService.payDebt,
    onSuccess: ({ debt }) => debt === 0 && toast.success(t('billing.debt.paid')),
    onError: toast.failure,
  })
  const addCard = (): void => {
    payment.reset()
    navigate('AddCard')
  }
  return (
    <>
      <Banner
        tone="danger"
        icon="credit-card-off-outline"
        title={t('billing.debt.title', { amount: format.money(amount) })}
        text={t('billing.debt.text')}
        action={{ label: t('billing.debt.pay'), busy: payment.isPending, onPress: payment.mutate }}
      />
      {payment.data && payment.data.debt > 0 && (
        <Dialog
          title={t('billing.debt.unpaid')}
          text={t('billing.debt.unpaidText')}
          confirmLabel={t('billing.cards.add')}
          onConfirm={addCard}
          cancelLabel={t('common.close')}
          onCancel={payment.reset}
        />
      )}
    </>
  )
}

/** What the driver owes, with "Pay now". It draws nothing while they owe nothing. */
const DebtBanner = (): ReactNode => {
  const debt = useMe().data?.debt ?? 0
  return debt > 0 && <OpenDebt amount={debt} />
}

export default DebtBanner
