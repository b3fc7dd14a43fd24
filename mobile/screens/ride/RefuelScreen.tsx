import { LIMITS } from '@hvilina/rules'
import { rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import Screen from '@/components/layout/Screen'
import HelpButton from '@/components/ride/HelpButton'
import Steps from '@/components/ride/Steps'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import useCallSupport from '@/hooks/ride/useCallSupport'
import useFormat from '@/hooks/useFormat'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { call } from '@/services/apiClient'
import { messageOf } from '@/utils/failure'

const STEPS = ['card', 'fill', 'pay', 'putBack'] as const

/** Each view of the PIN is on record, so it is fetched only when asked for, and is never stored on the phone. */
const FuelCardPin = ({ rentalId }: { rentalId: string }): ReactElement => {
  const t = useT()
  const reason = useOfflineReason()
  const support = useCallSupport()
  const { data, error, isPending, mutate } = useMutation({ mutationFn: () => call(rentalApi.fuelCard, { params: { id: rentalId } }) })
  if (data) {
    return (
      <Card role="status" aria-live="polite" style={styles.card}>
        <Text variant="caption">{t('ride.refuel.pin')}</Text>
        <Text variant="display" style={styles.pin}>{data.pin}</Text>
      </Card>
    )
  }
  return (
    <>
      {error && <Banner tone="danger" text={messageOf(error)} action={support} />}
      <Button icon="eye-outline" label={t('ride.refuel.showPin')} reason={reason} busy={isPending} onPress={mutate} />
    </>
  )
}

const RefuelScreen = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const bonus = useFormat().price(LIMITS.refuelBonus)
  const [rewardedBefore] = useState(rental.refuelled)
  const offer = rewardedBefore ? t('ride.refuel.onUs') : t('ride.refuel.bonus', { bonus, rise: LIMITS.refuelRisePct })
  return (
    <Screen title={t('ride.refuel.title')} action={<HelpButton kind="plain" />} footer={<FuelCardPin rentalId={rental.id} />}>
      {rental.refuelled && !rewardedBefore
        ? <Banner tone="success" title={t('ride.refuel.thanks')} text={t('ride.refuel.rewarded', { bonus })} />
        : <Banner icon="gas-station" title={t('ride.refuel.free')} text={offer} />}
      <Card><Steps steps={STEPS.map((step) => t(`ride.refuel.steps.${step}`))} /></Card>
      <Text variant="caption">{t('ride.refuel.onRecord')}</Text>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0 },
  pin: { letterSpacing: 8 },
})

export default RefuelScreen
