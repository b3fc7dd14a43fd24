import { isTrip } from '@hvilina/rules'
import type { ReactElement, ReactNode } from 'react'
import Plate from '@/components/car/Plate'
import Screen from '@/components/layout/Screen'
import Steps from '@/components/ride/Steps'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useCallSupport from '@/hooks/ride/useCallSupport'
import useInsuranceText from '@/hooks/ride/useInsuranceText'
import useCurrentRental from '@/hooks/useCurrentRental'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'

const ACCIDENT_STEPS = ['stop', 'emergency', 'support', 'photos', 'stay'] as const

/** What a driver can do about the running rental without a call. */
const Shortcuts = ({ rental: { state, problem } }: RentalProps): ReactNode => {
  const t = useT()
  const { replace, navigate } = useAppNavigation()
  return (!problem || isTrip(state)) && (
    <Card list>
      {!problem && <ListRow icon="alert-outline" title={t('ride.problem.title')} onPress={() => replace('Problem')} />}
      {isTrip(state) && <ListRow icon="gas-station-outline" title={t('ride.refuel.title')} onPress={() => navigate('Refuel')} />}
    </Card>
  )
}

/** All that it shows is on the phone already: it is needed most where there is no network. */
const HelpScreen = (): ReactElement => {
  const t = useT()
  const { data: rental } = useCurrentRental()
  const { phone, ...call } = useCallSupport()
  const insurance = useInsuranceText()

  return (
    <Screen title={t('menu.help')} footer={<Button icon="phone" {...call} />}>
      <Card title={t('ride.help.support')}>
        <Text variant="title" tone="brand" selectable>{phone}</Text>
        {rental && (
          <>
            <Text variant="caption">{t('ride.help.tellThem')}</Text>
            <Row wrap>
              <Plate plate={rental.car.plate} />
              <Text variant="strong">{t('ride.number', { number: rental.number })}</Text>
            </Row>
          </>
        )}
      </Card>
      {rental && <Shortcuts rental={rental} />}
      <Card title={t('ride.help.accident')}><Steps steps={ACCIDENT_STEPS.map((step) => t(`ride.help.steps.${step}`))} /></Card>
      <Card title={t('ride.help.insurance')}><Text>{insurance ?? t('ride.help.insured')}</Text></Card>
    </Screen>
  )
}

export default HelpScreen
