import { SECOND_MS } from '@hvilina/rules'
import { accountApi, bonusApi, cardApi, fleetApi, noticeApi, passApi, rentalApi, sessionApi } from '@hvilina/types/driver'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import App from '@/App'
import deviceAdapters from '@/device'
import en from '@/lang/en'
import * as apiClient from '@/services/apiClient'
import { queryClient, refresh } from '@/services/queries'
import { Failure } from '@/utils/failure'
import { carsOf, TARIFFS } from './support/catalogue'

jest.useFakeTimers()

const STALE = 'Couldn’t refresh. What you see may be out of date.'
const NO_ITEMS = { items: [], next: null }

const user = {
  id: 'user', phone: '+375291000001', fullName: 'Alena Kot', status: 'pending', bonusBalance: 0, debt: 0, language: 'en', notifications: {},
}
const ANSWERS = new Map([
  [accountApi.me, user],
  [fleetApi.cars, carsOf(1)],
  [fleetApi.tariffs, TARIFFS],
  [noticeApi.inbox, NO_ITEMS],
  [rentalApi.history, NO_ITEMS],
  [bonusApi.list, { ...NO_ITEMS, balance: 650, loyaltyTrips: 0 }],
  ...[cardApi.list, passApi.list, sessionApi.list, fleetApi.places].map((endpoint) => [endpoint, []]),
])

const never = () => new Promise(() => {})
const adapters = { ...deviceAdapters, MapView: () => null, position: { requestPermission: never }, tokenStore: { read: async () => 'token' } }

let failing

const answerOf = async (endpoint) => {
  if (endpoint === failing) {
    throw new Failure({ code: 'not_ready', message: 'Later.' })
  }
  return ANSWERS.get(endpoint) ?? never()
}
jest.spyOn(apiClient, 'call').mockImplementation(answerOf)
jest.spyOn(apiClient, 'send').mockImplementation(async () => ({ status: 200, data: await answerOf(fleetApi.cars), headers: {} }))

const settle = () => act(() => jest.advanceTimersByTimeAsync(SECOND_MS / 10))

const press = async (text) => {
  fireEvent.press(await screen.findByText(text))
  await settle()
}

const open = async (taps) => {
  render(<App adapters={adapters} />)
  fireEvent(await screen.findByLabelText('Menu'), 'layout', { nativeEvent: { layout: { height: 844 } } })
  await settle()
  for (const text of taps) {
    await (text === 'Menu' ? act(async () => fireEvent.press(screen.getByLabelText(text))) : press(text))
  }
}

const failRefresh = async (endpoint) => {
  failing = endpoint
  await act(() => refresh(endpoint))
  await settle()
}

beforeEach(async () => {
  failing = undefined
  queryClient.clear()
  await AsyncStorage.clear()
  onlineManager.setOnline(true)
  Linking.getInitialURL.mockResolvedValue(null)
})

test.each([
  [[], '1 car free', fleetApi.cars],
  [['Volkswagen Polo'], '1000 KM-7', fleetApi.tariffs],
  [['Menu'], /Alena Kot/, accountApi.me],
  [['Menu', 'Profile'], 'Alena Kot', accountApi.me],
  [['Menu', 'Profile', 'Signed-in phones'], 'You are signed in on this phone only.', sessionApi.list],
  [['Menu', 'Application status'], en.account.status.pending.title, accountApi.me],
  [['Menu', 'Notifications'], en.account.inbox.none, noticeApi.inbox],
  [['Menu', 'History'], en.billing.history.none, rentalApi.history],
  [['Menu', 'Payment cards'], en.billing.cards.none, cardApi.list],
  [['Menu', 'Bonuses'], '6.50 Br', bonusApi.list],
  [['Menu', 'Tariffs & Pass'], 'Premium', passApi.list],
])('the screen behind %j keeps its data after a failed refresh, says so, and recovers on a retry', async (taps, held, endpoint) => {
  await open(taps)
  expect(screen.queryByText(STALE)).toBeNull()

  await failRefresh(endpoint)
  expect(screen.getByText(STALE)).toBeOnTheScreen()
  expect(screen.getByText(held)).toBeOnTheScreen()

  failing = undefined
  await press('Try again')
  expect(screen.queryByText(STALE)).toBeNull()
})

test('the notice outlasts a retry that fails too, and gives way to that of a phone which is offline', async () => {
  await open(['Menu'])
  await failRefresh(accountApi.me)
  await press('Try again')
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()

  act(() => onlineManager.setOnline(false))
  expect(screen.getByText(/out of date/)).toHaveTextContent(/^You are offline/)
})
