import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { Text } from 'react-native'
import Toast from 'react-native-toast-message'
import usePush from '@/hooks/account/usePush'
import { AdaptersContext } from '@/hooks/useAdapters'
import ApplicationStatusScreen from '@/screens/account/ApplicationStatusScreen'
import { setAddress } from '@/services/apiClient'
import { queryClient } from '@/services/queries'
import { useSessionStore } from '@/stores/sessionStore'
import { createScriptedPush } from '../../test/standins/scriptedPush'
import { answer, scriptedServer } from './support/scriptedServer'

const server = scriptedServer()
const Stack = createNativeStackNavigator()

const APPROVAL = { id: '1', kind: 'approved', title: 'Approved', body: 'Choose a car.', rentalId: null, carId: null }

const serveUser = (status) => {
  server.routes['GET /me'] = answer({ status, bonusBalance: 0, notifications: { sms: true } })
}

const Push = () => usePush() ?? null
const NamedScreen = ({ route }) => <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>

/** An applicant on their status screen. The screens that a notice leads to only say their name and params. */
const launch = async (push, { allowed = true } = {}) => {
  const notifications = { requestPermission: jest.fn(async () => allowed), show: jest.fn(async () => {}), onOpen: jest.fn() }
  queryClient.clear()
  setAddress(server.url)
  serveUser('pending')
  useSessionStore.setState({ signedIn: true })
  render(
    <AdaptersContext value={{ push, notifications }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
            {['Map', 'Sessions', 'Bonuses', 'Summary', 'Dispute'].map((name) => <Stack.Screen key={name} name={name} component={NamedScreen} />)}
          </Stack.Navigator>
          <Push />
        </NavigationContainer>
      </QueryClientProvider>
    </AdaptersContext>,
  )
  await screen.findByText('We are checking your documents')
  return notifications
}

test('a pushed approval shows as a banner and on the status screen, and sign-out ends the pushes', async () => {
  const push = createScriptedPush()
  const notifications = await launch(push)
  serveUser('approved')
  act(() => push.emit(APPROVAL))

  expect(notifications.show).toHaveBeenCalledWith(APPROVAL)
  await screen.findByText('You are approved')
  act(() => useSessionStore.setState({ signedIn: false }))
  expect(push.registered).toBe(false)
})

test('where the system refuses banners, a pushed notice is a toast', async () => {
  const [push, toast] = [createScriptedPush(), jest.spyOn(Toast, 'show')]
  const notifications = await launch(push, { allowed: false })
  act(() => push.emit(APPROVAL))

  expect(toast).toHaveBeenCalledWith({ type: 'info', text1: 'Approved. Choose a car.' })
  expect(notifications.show).not.toHaveBeenCalled()
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
})

test('a tap on a banner opens what its notice speaks of', async () => {
  const { onOpen } = await launch(createScriptedPush())
  for (const [notice, opened] of [
    [{ kind: 'zone_warning', rentalId: 'r1', carId: 'c1' }, 'Summary r1'],
    [{ kind: 'dispute_answered', rentalId: 'r2' }, 'Dispute r2'],
    [{ kind: 'radar_match', carId: 'c2' }, 'Map c2'],
    [{ kind: 'new_sign_in' }, 'Sessions'],
    [{ kind: 'bonus_credited' }, 'Bonuses'],
  ]) {
    act(() => onOpen.mock.lastCall[0](notice))
    expect(await screen.findByText(opened)).toBeVisible()
  }
})

test('a build with no push asks for no permission, and promises an SMS instead', async () => {
  const { requestPermission } = await launch(undefined)
  expect(screen.getByText('You will get an SMS as soon as there is an answer.')).toBeVisible()
  expect(requestPermission).not.toHaveBeenCalled()
})
