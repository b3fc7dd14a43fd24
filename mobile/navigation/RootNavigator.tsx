import { PortalProvider } from '@gorhom/portal'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ComponentType, type ReactElement, useMemo, useState } from 'react'
import ScreenBoundary from '@/components/layout/ScreenBoundary'
import { navigationThemeOf } from '@/config/theme'
import { useScheme } from '@/hooks/useColours'
import accountRoutes from './accountRoutes'
import billingRoutes from './billingRoutes'
import disputeRoutes from './disputeRoutes'
import homeRoutes from './homeRoutes'
import rideRoutes from './rideRoutes'

const subjects = [homeRoutes, rideRoutes, accountRoutes, billingRoutes, disputeRoutes]
const screens = subjects.flatMap((subject) => Object.entries(subject.screens) as [string, ComponentType][])
const effects = subjects.flatMap((subject) => subject.effects)

const Stack = createNativeStackNavigator()

const screenLayout = ({ children }: { children: ReactElement }): ReactElement => <ScreenBoundary>{children}</ScreenBoundary>

/** Each effect has a component to itself, so that what it watches redraws nothing else. */
const Effect = ({ useIt }: { useIt: () => void }): null => {
  useIt()
  return null
}

const RootNavigator = (): ReactElement => {
  const scheme = useScheme()
  const theme = useMemo(() => navigationThemeOf(scheme), [scheme])
  const [ready, setReady] = useState(false)
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setReady(true)}>
      <PortalProvider>
        <Stack.Navigator initialRouteName="Map" screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
          {screens.map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />)}
        </Stack.Navigator>
      </PortalProvider>
      {ready && effects.map((useIt, index) => <Effect key={index} useIt={useIt} />)}
    </NavigationContainer>
  )
}

export default RootNavigator
