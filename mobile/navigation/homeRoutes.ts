import useCarLinks from '@/hooks/app/useCarLinks'
import useLeaveOnSignOut from '@/hooks/app/useLeaveOnSignOut'
import usePositionWatch from '@/hooks/app/usePositionWatch'
import MapScreen from '@/screens/MapScreen'
import MenuScreen from '@/screens/MenuScreen'
import SignInScreen from '@/screens/SignInScreen'
import type { Routes } from './routes'

export interface HomeParams {
  Map: { carId?: string } | undefined
  Menu: undefined
  SignIn: undefined
}

const homeRoutes: Routes<HomeParams> = {
  screens: { Map: MapScreen, Menu: MenuScreen, SignIn: SignInScreen },
  effects: [usePositionWatch, useCarLinks, useLeaveOnSignOut],
}

export default homeRoutes
