import { fixPriceFor, LIMITS } from '@hvilina/rules'
import { CLASS_TONES } from '@hvilina/theme'
import type { Tariff } from '@hvilina/types/driver'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import Figure from '../Figure'

const ICONS = { minute: 'timer-outline', daily: 'calendar-today', fix: 'map-marker-check-outline', pass: 'ticket-confirmation-outline' } as const

interface PriceList {
  price: number
  unit: string
  details: [label: string, value: string][]
}

const usePriceList = (tariff: Tariff): PriceList => {
  const t = useT()
  const format = useFormat()
  const perMinute = (rate: number): string => t('billing.tariffs.rate', { rate: format.money(rate) })
  const driving = perMinute(tariff.driveRate)
  const parked = perMinute(tariff.parkRate)
  const passPrice = tariff.passPrice ?? 0
  const minutes = tariff.passMinutes ?? 1

  const lists: Record<Tariff['kind'], PriceList> = {
    minute: { price: tariff.driveRate, unit: t('billing.tariffs.perMinute'), details: [[t('billing.bill.lines.park'), parked]] },
    daily: {
      price: tariff.dailyPrice ?? 0,
      unit: t('billing.tariffs.perDay'),
      details: [[t('billing.tariffs.afterDay'), driving], [t('billing.tariffs.parkedAfterDay'), parked]],
    },
    fix: {
      price: fixPriceFor(0, tariff.driveRate).price,
      unit: t('billing.tariffs.orMore'),
      details: [[t('billing.bill.lines.fix_overrun'), driving]],
    },
    pass: {
      price: passPrice,
      unit: t('billing.tariffs.forMinutes', { minutes }),
      details: [
        [t('billing.tariffs.passRate'), perMinute(Math.ceil(passPrice / minutes))],
        [t('billing.tariffs.validFor'), t('billing.tariffs.validDays', { count: tariff.passDays ?? 0 })],
        [t('billing.tariffs.afterPass'), driving],
        [t('billing.bill.lines.park'), parked],
      ],
    },
  }
  const { details, ...headline } = lists[tariff.kind]
  return {
    ...headline,
    details: [
      ...details,
      [t('billing.tariffs.freeWaiting'), format.duration(tariff.freeWaitMin)],
      [t('billing.bill.lines.wait_paid'), parked],
      [t('car.insurance'), perMinute(tariff.extInsuranceRate)],
    ],
  }
}

/** One tariff in plain words, with every price that it can put on a bill. */
const TariffCard = ({ tariff, children }: { tariff: Tariff, children?: ReactNode }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const colours = useColours()
  const { price, unit, details } = usePriceList(tariff)
  const tone = CLASS_TONES[tariff.class]
  const fixLimits = { percent: LIMITS.fixOverrunPct, distance: format.distance(LIMITS.fixPinM) }
  return (
    <Card>
      <Row gap={12} wrap>
        <View style={[styles.disc, { backgroundColor: colours[`${tone}Tint`] }]}><Icon name={ICONS[tariff.kind]} tone={tone} /></View>
        <Text variant="title" role="heading">{t(`car.tariffs.${tariff.kind}`)}</Text>
        <View accessible style={styles.price}>
          <Text variant="title" align="right">{format.price(price)}</Text>
          <Text variant="caption" align="right">{unit}</Text>
        </View>
      </Row>
      <Text>{t(`billing.tariffs.about.${tariff.kind}`, fixLimits)}</Text>
      <Divider />
      {details.map(([label, value]) => <Figure key={label} tone="muted" label={label} value={value} />)}
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  disc: { padding: 11, borderRadius: RADIUS.round },
  action: { marginTop: 8 },
  price: { marginLeft: 'auto' },
})

export default TariffCard
