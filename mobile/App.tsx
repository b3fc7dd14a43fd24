import { QueryClientProvider } from '@tanstack/react-query'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import Toasts from '@/components/ui/Toasts'
import useStartUp from '@/hooks/app/useStartUp'
import { AdaptersContext } from '@/hooks/useAdapters'
import { SchemeContext } from '@/hooks/useColours'
import RootNavigator from '@/navigation/RootNavigator'
import type { Adapters } from '@/ports'
import { queryClient } from '@/services/queries'

void SplashScreen.preventAutoHideAsync()

const App = ({ adapters }: { adapters: Adapters }): ReactNode => {
  const ready = useStartUp(adapters)
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return ready && (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <SchemeContext value={scheme}>
              <StatusBar />
              <RootNavigator />
              <Toasts />
            </SchemeContext>
          </SafeAreaProvider>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  )
}

export default App
