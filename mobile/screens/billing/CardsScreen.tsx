import { type Card as BankCard, cardApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import CardPicture from '@/components/billing/cards/CardPicture'
import CardRow from '@/components/billing/cards/CardRow'
import RemoveCardDialog from '@/components/billing/cards/RemoveCardDialog'
import DebtBanner from '@/components/billing/DebtBanner'
import EmptyState from '@/components/layout/EmptyState'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { queryOf } from '@/services/queries'

const Wallet = ({ cards }: { cards: BankCard[] }): ReactElement => {
  const t = useT()
  const [removingId, setRemovingId] = useState<string>()
  const removing = cards.find(({ id }) => id === removingId)
  const defaultCard = cards.find(({ isDefault }) => isDefault)
  if (!defaultCard) {
    return <EmptyState icon="credit-card-plus-outline" title={t('billing.cards.none')} text={t('billing.cards.noneText')} />
  }
  return (
    <>
      <CardPicture card={defaultCard} />
      <Card list role="group" aria-label={t('billing.cards.choice')}>
        {cards.map((card) => <CardRow key={card.id} card={card} onRemove={() => setRemovingId(card.id)} />)}
      </Card>
      <Text variant="caption">{t('billing.cards.order')}</Text>
      {removing && <RemoveCardDialog card={removing} isLast={cards.length === 1} onClose={() => setRemovingId(undefined)} />}
    </>
  )
}

const CardsScreen = (): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const query = useQuery(queryOf(cardApi.list))
  const reason = useOfflineReason()
  return (
    <Screen title={t('menu.cards')} shows={[query]} footer={<Button icon="plus" label={t('billing.cards.add')} reason={reason} onPress={() => navigate('AddCard')} />}>
      <DebtBanner />
      <QueryView query={query}>{(cards) => <Wallet cards={cards} />}</QueryView>
    </Screen>
  )
}

export default CardsScreen
