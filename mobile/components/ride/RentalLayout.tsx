import type { ComponentProps, ReactElement, ReactNode } from 'react'
import MapLayout from '@/components/layout/MapLayout'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useT from '@/hooks/useT'
import ConnectionNotice from './ConnectionNotice'
import HelpButton from './HelpButton'

interface RentalLayoutProps extends Pick<ComponentProps<typeof MapLayout>, 'map' | 'children' | 'footer'> {
  /** Stands over the map, beside the menu. */
  chip?: ReactNode
}

/** The frame of a booking and of a trip. They stand in place of the map, so the menu is here too. */
const RentalLayout = ({ chip, children, ...layout }: RentalLayoutProps): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const menu = <RoundButton icon="menu" label={t('menu.title')} onPress={() => navigate('Menu')} />
  return (
    <MapLayout {...layout} start={<Row>{menu}{chip}</Row>} end={<HelpButton />}>
      <ConnectionNotice />
      {children}
    </MapLayout>
  )
}

export default RentalLayout
