import type { ReactElement } from 'react'
import ListRow from '@/components/ui/ListRow'
import useT from '@/hooks/useT'
import { useLanguage } from '@/stores/languageStore'
import { changeOrder, useOrder } from '@/stores/orderStore'

const DestinationRow = (): ReactElement => {
  const t = useT()
  const language = useLanguage()
  const destination = useOrder((order) => order.destination)
  return (
    <ListRow
      icon="map-marker-outline"
      title={t('car.destination.title')}
      detail={destination?.names?.[language] ?? t(destination ? 'car.destination.pin' : 'car.destination.none')}
      onPress={() => changeOrder({ picking: true })}
    />
  )
}

export default DestinationRow
