import { type Rental, rentalApi } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import DebtBanner from '@/components/billing/DebtBanner'
import HistoryRow from '@/components/billing/HistoryRow'
import EmptyState from '@/components/layout/EmptyState'
import PagedList from '@/components/layout/PagedList'
import Screen from '@/components/layout/Screen'
import Text from '@/components/ui/Text'
import useShowMap from '@/hooks/navigation/useShowMap'
import useFormat from '@/hooks/useFormat'
import usePages from '@/hooks/usePages'
import useT from '@/hooks/useT'

const HistoryScreen = (): ReactElement => {
  const t = useT()
  const format = useFormat()
  const showMap = useShowMap()
  const query = usePages(rentalApi.history)

  const renderRental = (rental: Rental, previous: Rental | undefined): ReactElement => {
    const day = format.date(rental.bookedAt)
    const opensDay = !previous || format.date(previous.bookedAt) !== day
    return (
      <>
        {opensDay && <Text variant="label" tone="muted" role="heading" style={styles.day}>{day}</Text>}
        <HistoryRow rental={rental} />
      </>
    )
  }

  const findCar = { label: t('billing.history.findCar'), onPress: showMap }
  return (
    <Screen title={t('menu.history')} shows={[query]} scroll={false}>
      <PagedList
        query={query}
        header={<DebtBanner />}
        empty={<EmptyState icon="history" title={t('billing.history.none')} text={t('billing.history.noneText')} action={findCar} />}
        renderItem={renderRental}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  day: { marginTop: 4, marginBottom: 8 },
})

export default HistoryScreen
