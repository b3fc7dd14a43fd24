import type { ReactElement } from 'react'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useT from '@/hooks/useT'

const PERKS = [
  ['fuel', 'gas-station-outline'],
  ['parking', 'parking'],
  ['insurance', 'shield-check-outline'],
  ['upkeep', 'car-wash'],
  ['deposit', 'wallet-outline'],
  ['country', 'map-outline'],
] as const

const Included = (): ReactElement => {
  const t = useT()
  return (
    <Card title={t('billing.tariffs.included')}>
      {PERKS.map(([perk, icon]) => (
        <Row key={perk} gap={12}>
          <Icon name={icon} tone="success" />
          <Text>{t(`billing.tariffs.perks.${perk}`)}</Text>
        </Row>
      ))}
    </Card>
  )
}

export default Included
