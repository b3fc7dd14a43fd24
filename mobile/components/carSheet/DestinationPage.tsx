import { fleetApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import QueryView from '@/components/layout/QueryView'
import StaleNotice from '@/components/layout/StaleNotice'
import Chip from '@/components/ui/Chip'
import Text from '@/components/ui/Text'
import usePickDestination from '@/hooks/map/usePickDestination'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { queryOf } from '@/services/queries'
import { useLanguage } from '@/stores/languageStore'
import { changeOrder } from '@/stores/orderStore'
import SheetPage from './SheetPage'

const onBack = (): void => changeOrder({ picking: false })

const DestinationPage = (): ReactElement => {
  const t = useT()
  const language = useLanguage()
  const pick = usePickDestination()
  const { MapView } = useAdapters()
  const places = useQuery(queryOf(fleetApi.places))
  return (
    <SheetPage header={{ title: t('car.destination.ask'), onBack }}>
      <Text tone="muted">{t(MapView ? 'car.destination.tapOrChoose' : 'car.destination.chooseOnly')}</Text>
      <StaleNotice queries={[places]} />
      <QueryView query={places}>
        {(all) => (
          <View style={styles.places}>
            {all.map((place) => <Chip key={place.id} label={place.names[language]} onPress={() => pick(place)} />)}
          </View>
        )}
      </QueryView>
    </SheetPage>
  )
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})

export default DestinationPage
