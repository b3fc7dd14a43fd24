import { cardName } from '@hvilina/format'
import { type Card, cardApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import Dialog from '@/components/ui/Dialog'
import useCurrentRental from '@/hooks/useCurrentRental'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import * as PaymentService from '@/services/PaymentService'
import { messageOf } from '@/utils/failure'

interface RemoveCardDialogProps {
  card: Card
  isLast: boolean
  onClose: () => void
}

const RemoveCardDialog = ({ card, isLast, onClose }: RemoveCardDialogProps): ReactElement => {
  const t = useT()
  const { data: rental } = useCurrentRental()
  const { data: user } = useMe()
  const removal = useMutation({
    mutationFn: () => call(cardApi.remove, { params: { id: card.id } }).finally(PaymentService.refreshPayments),
    onSuccess: onClose,
  })

  if (rental || user?.debt) {
    const text = t(rental ? 'billing.cards.keptForRental' : 'billing.cards.keptForDebt')
    return <Dialog title={t('billing.cards.kept')} text={text} onCancel={onClose} />
  }
  return (
    <Dialog
      danger
      title={t('billing.cards.removeTitle', { card: cardName(card) })}
      text={t(isLast ? 'billing.cards.removeLast' : 'billing.cards.removeText')}
      confirmLabel={t('billing.cards.removeConfirm')}
      busy={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    >
      {removal.error && <Banner tone="danger" text={messageOf(removal.error)} />}
    </Dialog>
  )
}

export default RemoveCardDialog
