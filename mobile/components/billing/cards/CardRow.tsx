import { cardExpiry, cardName } from '@hvilina/format'
import { type Card, cardApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import ChoiceRow from '@/components/form/ChoiceRow'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import * as toast from '@/utils/toast'

/** A tap makes the card the default. */
const CardRow = ({ card, onRemove }: { card: Card, onRemove: () => void }): ReactElement => {
  const t = useT()
  const { brand } = useColours()
  const choice = useMutation({
    mutationFn: () => call(cardApi.makeDefault, { params: { id: card.id } }),
    onError: toast.failure,
    onSettled: () => refresh(cardApi.list),
  })
  const expires = t('billing.cards.expires', { date: cardExpiry(card) })
  return (
    <Row gap={0} style={styles.row}>
      <View style={styles.choice}>
        <ChoiceRow
          role="radio"
          title={cardName(card)}
          detail={card.isDefault ? `${t('billing.cards.default')} · ${expires}` : expires}
          checked={card.isDefault}
          onPress={choice.mutate}
          trailing={choice.isPending && <ActivityIndicator color={brand} aria-hidden />}
        />
      </View>
      <RoundButton kind="plain" icon="trash-can-outline" label={t('billing.cards.remove', { card: cardName(card) })} onPress={onRemove} />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { marginRight: -12 },
  choice: { flex: 1 },
})

export default CardRow
