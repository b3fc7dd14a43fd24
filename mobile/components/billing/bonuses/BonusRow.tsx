import type { BonusEntry, BonusReason } from '@hvilina/types'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/ui/Card'
import type { IconName } from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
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
  const change = <Text variant="strong" tone={amount > 0 ? 'success' : 'text'}>{amount > 0 && '+'}{format.money(amount)}</Text>
  return (
    <Card list>
      <ListRow
        accessible
        icon={ICONS[reason]}
        title={t(`billing.bonuses.reasons.${reason}`)}
        detail={format.dateTime(createdAt)}
        trailing={<View>{change}</View>}
      />
    </Card>
  )
}

export default BonusRow
