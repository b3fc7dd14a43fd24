import type { BonusEntry, BonusReason } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

const ICONS: Record<BonusReason, IconName> = {
  welcome: 'hand-wave-outline',
  promo: 'ticket-percent-outline',
  loyalty: 'star-outline',
  spend: 'car-outline',
  refuel: 'gas-station-outline',
  goodwill: 'gift-outline',
  correction: 'undo-variant',
  forfeit: 'close-circle-outline',
}

const BonusRow = ({ entry: { reason, amount, createdAt } }: { entry: BonusEntry }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <Card accessible style={styles.card}>
      <Icon name={ICONS[reason]} size={24} tone="brand" />
      <View style={styles.texts}>
        <Row spread wrap gap={0}>
          <Text variant="strong">{t(`billing.bonuses.reasons.${reason}`)}</Text>
          <Text variant="strong" tone={amount > 0 ? 'success' : 'text'}>{amount > 0 && '+'}{format.money(amount)}</Text>
        </Row>
        <Text variant="caption">{format.dateTime(createdAt)}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
})

export default BonusRow
