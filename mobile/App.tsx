import { QueryClientProvider } from '@tanstack/react-query'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import Toasts from '@/components/ui/Toasts'
import { paperThemeOf } from '@/config/theme'
import useStartUp from '@/hooks/app/useStartUp'
import { AdaptersContext } from '@/hooks/useAdapters'
import RootNavigator from '@/navigation/RootNavigator'
import type { Adapters } from '@/ports'
import { queryClient } from '@/services/queries'

void SplashScreen.preventAutoHideAsync()

const App = ({ adapters }: { adapters: Adapters }): ReactNode => {
  const ready = useStartUp(adapters)
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = useMemo(() => paperThemeOf(scheme), [scheme])
  return ready && (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <PaperProvider theme={theme}>
              <StatusBar />
              <RootNavigator />
              <Toasts />
            </PaperProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  )
}

export default App
