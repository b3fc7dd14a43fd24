import type { Car, Tariff } from '@hvilina/types/driver'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import DebtBanner from '@/components/billing/DebtBanner'
import CarHeading from '@/components/car/CarHeading'
import InsuranceRow from '@/components/car/InsuranceRow'
import Banner from '@/components/ui/Banner'
import ListRow from '@/components/ui/ListRow'
import Text from '@/components/ui/Text'
import type { Booking } from '@/hooks/map/useBook'
import type { FixOffer } from '@/hooks/map/useFixOffer'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { changeOrder, useOrder } from '@/stores/orderStore'
import BookButton from './BookButton'
import CarFacts from './CarFacts'
import DestinationRow from './DestinationRow'
import SheetPage from './SheetPage'
import TariffTerms from './TariffTerms'
import TariffTiles from './TariffTiles'

interface OfferPageProps {
  car: Car
  tariffs: Tariff[]
  fix: FixOffer
  booking: Booking
  offline: boolean
  /** Stands under the car's heading. */
  notice: ReactNode
}

const OfferPage = ({ car, tariffs, fix, booking, offline, notice }: OfferPageProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { kind, insured } = useOrder()
  const tariff = tariffs.find((candidate) => candidate.kind === kind) ?? tariffs[0]
  if (!tariff) {
    return <SheetPage><CarHeading car={car} /><Banner tone="warning" text={t('car.noTariffs')} /></SheetPage>
  }
  return (
    <SheetPage footer={<BookButton car={car} tariff={tariff} fix={fix} booking={booking} offline={offline} />}>
      <CarHeading car={car} />
      {notice}
      <DebtBanner />
      <CarFacts car={car} />
      <TariffTiles tariffs={tariffs} chosen={tariff} fix={fix.price} />
      <TariffTerms tariff={tariff} fix={fix} />
      <View style={styles.rows}>
        {tariff.kind === 'fix' && <DestinationRow />}
        <ListRow icon="scale-balance" title={t('car.compare.title')} onPress={() => changeOrder({ comparing: true })} />
        <InsuranceRow rate={tariff.extInsuranceRate} value={insured} onChange={(value) => changeOrder({ insured: value })} />
      </View>
      <Text variant="caption">{t('car.terms.included')} {t('car.terms.waiting', { rate: format.money(tariff.parkRate) })}</Text>
    </SheetPage>
  )
}

const styles = StyleSheet.create({
  rows: { marginVertical: -6 },
})

export default OfferPage
