import { LIMITS } from '@hvilina/rules'
import type { ReactElement } from 'react'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

const BalanceCard = ({ balance }: { balance: number }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <Card style={{ backgroundColor: useColours().brand, gap: 2 }}>
      <Row spread>
        <Text variant="strong" tone="onBrand">{t('billing.bonuses.balance')}</Text>
        <Icon name="gift-outline" size={24} tone="onBrand" />
      </Row>
      <Text variant="display" tone="onBrand">{format.money(balance)}</Text>
      <Text variant="caption" tone="onBrand">{t('billing.bonuses.rule', { percent: LIMITS.bonusSharePct })}</Text>
    </Card>
  )
}

export default BalanceCard
