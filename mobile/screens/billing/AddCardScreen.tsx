import type { ReactElement } from 'react'
import ProviderForm from '@/components/billing/cards/ProviderForm'
import EmptyState from '@/components/layout/EmptyState'
import Loading from '@/components/layout/Loading'
import Screen from '@/components/layout/Screen'
import useLinkCard from '@/hooks/billing/useLinkCard'
import useT from '@/hooks/useT'
import { failedWith, messageOf } from '@/utils/failure'

const AddCardScreen = (): ReactElement => {
  const t = useT()
  const link = useLinkCard()
  return (
    <Screen title={t('billing.cards.add')} scroll={false}>
      {link.isIdle && <ProviderForm onCard={link.mutate} />}
      {link.isPending && <Loading />}
      {link.isError && (
        <EmptyState
          icon="credit-card-off-outline"
          tone="warning"
          title={t('billing.cards.notLinked')}
          text={messageOf(link.error)}
          // Unless the token itself was refused, it is sent again and nothing has to be typed twice.
          action={{ label: t('common.retry'), onPress: failedWith(link.error, 'card_unconfirmed') ? link.reset : () => link.mutate(link.variables) }}
        />
      )}
    </Screen>
  )
}

export default AddCardScreen
