import type { CarClass, FixPrice, Tariff } from '@hvilina/types/driver'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import usePassMinutes from '@/hooks/map/usePassMinutes'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { changeOrder, chooseTariff, useOrder } from '@/stores/orderStore'
import { estimate, type TripPlan } from '@/utils/estimate'
import DestinationRow from './DestinationRow'
import DurationStepper from './DurationStepper'
import SheetPage from './SheetPage'

const USUAL_DRIVE_MIN = 30

const onBack = (): void => changeOrder({ comparing: false })

const Estimate = ({ tariff, plan, lowest }: { tariff: Tariff, plan: TripPlan, lowest: number }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const cost = estimate(tariff, plan)
  const details = {
    minute: plan.passMinutes > 0 ? t('car.compare.ownPass') : null,
    daily: null,
    fix: plan.fix ? null : t('car.compare.needsDestination'),
    pass: t(plan.passMinutes > 0 ? 'car.compare.ownPass' : 'car.compare.newPass'),
  }
  return (
    <ListRow
      title={t(`car.tariffs.${tariff.kind}`)}
      detail={details[tariff.kind]}
      onPress={() => chooseTariff(tariff.kind)}
      trailing={(
        <Row wrap style={styles.cost}>
          {cost === lowest && <Badge tone="success" label={t('car.compare.cheapest')} />}
          <Row>
            {cost !== null && <Text variant="strong">{format.money(cost)}</Text>}
            <Icon name="chevron-right" tone="outline" />
          </Row>
        </Row>
      )}
    />
  )
}

const ComparePage = ({ carClass, tariffs, fix }: { carClass: CarClass, tariffs: Tariff[], fix: FixPrice | null }): ReactElement => {
  const t = useT()
  const { insured } = useOrder()
  const [driveMin, setDriveMin] = useState(fix?.quotedMin ?? USUAL_DRIVE_MIN)
  const [parkMin, setParkMin] = useState(0)
  const plan = { driveMin, parkMin, insured, fix, passMinutes: usePassMinutes(carClass) }
  const lowest = Math.min(...tariffs.map((tariff) => estimate(tariff, plan) ?? Infinity))
  return (
    <SheetPage header={{ title: t('car.compare.title'), onBack }}>
      <Card sunken list>
        <DurationStepper icon="steering" title={t('car.compare.driving')} minutes={driveMin} least={5} onChange={setDriveMin} />
        <DurationStepper icon="parking" title={t('car.compare.parked')} minutes={parkMin} least={0} onChange={setParkMin} />
        <DestinationRow />
      </Card>
      <View>{tariffs.map((tariff) => <Estimate key={tariff.id} tariff={tariff} plan={plan} lowest={lowest} />)}</View>
      <Text variant="caption">{t(insured ? 'car.compare.noteInsured' : 'car.compare.note')}</Text>
    </SheetPage>
  )
}

const styles = StyleSheet.create({
  cost: { maxWidth: '58%', justifyContent: 'flex-end' },
})

export default ComparePage
