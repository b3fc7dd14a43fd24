import { billOf, meterEvent, MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import { BELARUS, rentalApi } from '@hvilina/types/driver'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native'
import App from '@/App'
import TripMeter from '@/components/ride/trip/TripMeter'
import Card from '@/components/ui/Card'
import ProgressBar from '@/components/ui/ProgressBar'
import Text from '@/components/ui/Text'
import deviceAdapters from '@/device'
import * as colours from '@/hooks/useColours'
import * as apiClient from '@/services/apiClient'
import { queryClient } from '@/services/queries'
import * as RentalService from '@/services/RentalService'
import { endSession } from '@/stores/sessionStore'
import { Failure } from '@/utils/failure'
import { carsOf, TARIFFS } from './support/catalogue'

// These tests are about time, so the timers are fake and the server is a table of answers.
jest.useFakeTimers()
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

const POLL_MS = 3 * SECOND_MS
const SILENCE = "Car didn't respond, try again"

const [car] = carsOf(1)
const MapView = jest.fn(() => null)
const tokenStore = { read: async () => 'token', write: async () => {}, clear: async () => {} }
const never = () => new Promise(() => {})
const position = { requestPermission: async () => false, hasPermission: async () => false, current: never, watch: never }
const adapters = { ...deviceAdapters, MapView, position, tokenStore }
const call = jest.spyOn(apiClient, 'call')

let rental
let answers

const rentalNow = () => ({ ...rental, ...billOf(rental, Date.now()), serverTime: new Date().toISOString() })
const change = ({ live, ...rest }) => Object.assign(rental, rest, { live: live === null ? null : { ...rental.live, ...live } })
const callsTo = (endpoint) => call.mock.calls.filter(([called]) => called === endpoint).map(([, input]) => input)
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
const button = (name: string) => screen.queryByRole('button', { name })

const press = async (element) => {
  fireEvent.press(element)
  await pass(10)
}

const launch = async (state: 'booked' | 'driving', rest = {}) => {
  const events = [...new Set(['booked', state] as const)].map((kind) => meterEvent(kind, Date.now()))
  change({ state, events, bookedAt: events[0].at, ...rest })
  render(<App adapters={adapters} />)
  await screen.findByRole('timer')
}

const launchOnMap = async () => {
  change({ live: null })
  apiClient.send.mockResolvedValue({ status: 200, data: [car], headers: {} })
  render(<App adapters={adapters} />)
  await screen.findByText('1 car free')
}

beforeEach(async () => {
  queryClient.clear()
  await AsyncStorage.clear()
  onlineManager.setOnline(true)
  Linking.getInitialURL.mockResolvedValue(null)
  rental = {
    id: 'rental', number: 1, car, carId: car.id, terms: { ...TARIFFS[0], fix: null }, passMinutes: 0, distanceKm: 0, extInsurance: false,
    fixDestLat: null, fixDestLng: null, unansweredEndAt: null, problem: null, rating: null, payment: null, bonusUsed: 0,
    live: { ...BELARUS.centre, fuelPct: 72, rangeKm: 480, locked: false, doorsClosed: true, ignitionOff: true },
  }
  answers = new Map()
    .set(rentalApi.current, () => ({ rental: rental.live && rentalNow(), serverTime: new Date().toISOString() }))
    .set(rentalApi.read, rentalNow)
  call.mockReset().mockImplementation(async (endpoint) => answers.get(endpoint)?.() ?? new Promise(() => {}))
  jest.spyOn(apiClient, 'send').mockReturnValue(new Promise(() => {}))
})

test('after the fourth silence support is offered and retry stays; each attempt is new, and none repeats itself', async () => {
  answers.set(rentalApi.command, () => Promise.reject(new Failure('timeout')))
  await launch('driving')

  for (let attempt = 1; attempt <= 4; attempt++) {
    expect(button('Call support')).toBeNull()
    await press(button('Lock'))
    expect(screen.getByText(SILENCE)).toBeVisible()
  }
  expect(button('Call support')).toBeEnabled()
  expect(button('Lock')).toBeEnabled()

  act(() => onlineManager.setOnline(false))
  await press(button('Lock'))
  act(() => onlineManager.setOnline(true))
  await pass(MINUTE_MS)
  const requestIds = callsTo(rentalApi.command).map(({ body }) => body.requestId)
  expect(requestIds).toHaveLength(4)
  expect(new Set(requestIds).size).toBe(4)
})

test('a car that obeyed without a reply clears the error, and the new state is announced', async () => {
  answers.set(rentalApi.command, () => Promise.reject(new Failure({ code: 'car_no_reply', message: SILENCE })))
  await launch('driving')
  await press(button('Pause'))
  expect(screen.getByText(SILENCE)).toBeVisible()

  change({ state: 'parked', live: { locked: true } })
  await pass(POLL_MS)
  expect(screen.queryByText(SILENCE)).toBeNull()
  expect(button('Unlock')).toBeEnabled()
  const announced = Platform.select({
    ios: () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0],
    android: () => screen.UNSAFE_getAllByProps({ 'aria-live': 'polite' }).at(-1).props.children.props.label,
  })
  expect(announced()).toBe('Parked')
})

test('the timer, the cost and the Pass run on, and nothing else is drawn again', async () => {
  await launch('driving', { passMinutes: 1 })
  fireEvent(button('End trip'), 'layout', { nativeEvent: { layout: { height: 400 } } })
  await pass(POLL_MS + SECOND_MS)
  expect(screen.getByText('0.00 Br')).toBeVisible()
  expect(MapView).toHaveBeenCalled()
  MapView.mockClear()

  await pass(2 * MINUTE_MS)
  expect(screen.getByRole('timer')).toHaveTextContent(/^2:0\d$/)
  expect(screen.getByText('0.60 Br')).toBeVisible()
  expect(screen.getByText('Your Pass is used up')).toBeVisible()
  expect(MapView).not.toHaveBeenCalled()

  // Whatever shows asks for the colours as it is drawn, and `act` makes one drawing of the three seconds.
  const drawn = jest.spyOn(colours, 'default')
  await pass(POLL_MS)
  const meter = screen.UNSAFE_getByType(TripMeter)
  expect(drawn).toHaveBeenCalledTimes(meter.findAll(({ type }) => [Text, Card, ProgressBar].includes(type)).length)
  drawn.mockRestore()
})

test.each([
  ['the rental', () => launch('driving'), () => callsTo(rentalApi.current)],
  ['the cars', launchOnMap, () => apiClient.send.mock.calls],
])('polling %s stops in the background, and goes on as the app comes back', async (_, start, polls) => {
  const become = (state) => act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
  const pollsIn = async (ms) => {
    const before = polls().length
    await pass(ms)
    return polls().length - before
  }
  AppState.addEventListener.mockClear()
  await start()
  expect(await pollsIn(MINUTE_MS)).toBeGreaterThanOrEqual(5)

  await become('background')
  expect(await pollsIn(10 * MINUTE_MS)).toBe(0)
  await become('active')
  expect(await pollsIn(MINUTE_MS)).toBeGreaterThanOrEqual(5)
})

test('free waiting turns into paid waiting with no word from the server', async () => {
  await launch('booked', { terms: { ...rental.terms, freeWaitMin: 1 } })
  answers.clear()
  await pass(58 * SECOND_MS)
  expect(button('Cancel for free')).toBeEnabled()
  expect(button('Open settings')).toBeEnabled()

  await pass(3 * SECOND_MS)
  expect(screen.getByRole('timer')).toHaveTextContent(/^19:5\d$/)
  expect(button('Cancel for 0.10 Br')).toBeEnabled()
})

test('a driver who declines to turn location on is not asked again as the app comes back', async () => {
  jest.spyOn(position, 'hasPermission').mockResolvedValueOnce(true)
  const current = jest.spyOn(position, 'current').mockRejectedValue(new Error('Location settings are unsatisfied'))
  await launch('booked')
  await screen.findByText(/^Can’t find where you are/)
  current.mockClear()

  act(() => [false, true].forEach((focused) => focusManager.setFocused(focused)))
  await pass(POLL_MS)
  expect(current).not.toHaveBeenCalled()
  expect(button('Cancel for free')).toBeEnabled()
})

test('a screen that can\'t be drawn offers support, and the trip comes back on a retry', async () => {
  await launch('driving')
  const logged = jest.spyOn(console, 'error').mockImplementation()
  change({ car: null })
  await pass(POLL_MS + SECOND_MS)
  expect(button('Call support')).toBeEnabled()
  logged.mockRestore()

  change({ car })
  await pass(POLL_MS + SECOND_MS)
  await press(button('Try again'))
  expect(button('End trip')).toBeEnabled()
})

test('a slow answer does not bring back a trip that has ended since, and the summary follows its charge until it is paid', async () => {
  answers.set(rentalApi.insure, () => new Promise((resolve) => setTimeout(resolve, 3 * POLL_MS, rentalNow())))
  await launch('driving')
  await press(screen.getByRole('switch'))

  const payment = { chargeStatus: 'pending', total: 30, cash: 30, card: null, creditNotes: [], fines: [] }
  change({ state: 'finished', live: null, chargeStatus: 'pending', payment })
  await pass(2 * POLL_MS)
  await pass(POLL_MS)
  expect(RentalService.lastKnown().rental).toBeNull()
  expect(screen.getByText('Paying…')).toBeVisible()

  Object.assign(rental, { chargeStatus: 'paid', payment: { ...payment, chargeStatus: 'paid', card: { brand: 'Visa', last4: '4242' } } })
  await pass(POLL_MS)
  expect(screen.getByText('Paid · Visa 4242')).toBeVisible()
  call.mockClear()
  await pass(MINUTE_MS)
  expect(callsTo(rentalApi.read)).toEqual([])
})

test('signing out leaves no rental on the phone, even where an answer comes after it', async () => {
  await launch('driving')
  await act(() => endSession(tokenStore))
  await act(() => RentalService.remember(rentalNow()))
  await pass(POLL_MS)

  expect(screen.queryByRole('timer')).toBeNull()
  expect(screen.queryByText('Your rental')).toBeNull()
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/rentals'))).toEqual([])
})
