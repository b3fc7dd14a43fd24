import { type ReactElement, useMemo } from 'react'
import MapLayout from '@/components/layout/MapLayout'
import Pitch from '@/components/signIn/Pitch'
import RoundButton from '@/components/ui/RoundButton'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { usePosition } from '@/stores/positionStore'

const MapScreen = (): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const { centre } = useSettings().country
  const position = usePosition()
  const camera = useMemo(() => ({ points: [centre], zoom: 14 }), [centre])
  return (
    <MapLayout map={{ camera, position }} start={<RoundButton icon="menu" label={t('menu.title')} onPress={() => navigate('Menu')} />}>
      <Pitch />
    </MapLayout>
  )
}

export default MapScreen
