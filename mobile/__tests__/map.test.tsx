import { BELARUS } from '@hvilina/types/driver'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import * as SecureStore from 'expo-secure-store'
import { BackHandler, Linking, Platform } from 'react-native'
import MapView, { MapMarker } from 'react-native-maps'
import App from '@/App'
import deviceAdapters from '@/device'
import { carsQuery } from '@/services/FleetService'
import { queryClient } from '@/services/queries'
import { carsOf, TARIFFS } from './support/catalogue'
import { answer, DROP, scriptedServer } from './support/scriptedServer'

jest.mock('expo-location')
jest.mock('expo-secure-store')

const server = scriptedServer()

let version = 0
let lastStatus
const serveCars = (cars) => {
  const etag = `"${++version}"`
  server.routes['GET /cars'] = (req, res) => {
    lastStatus = req.headers['if-none-match'] === etag ? 304 : 200
    answer(cars, lastStatus)(req, res.setHeader('ETag', etag))
  }
}

const poll = () => act(() => queryClient.refetchQueries(carsQuery))

/** The whole app on the phone's own adapters. The position is allowed and never comes. */
const launch = async (adapters = {}) => {
  render(<App adapters={{ ...deviceAdapters, apiUrl: server.url, ...adapters }} />)
  fireEvent(await screen.findByLabelText('Menu', { hidden: true }), 'layout', { nativeEvent: { layout: { height: 844 } } })
}

const showWholeCity = async () => {
  const map = screen.UNSAFE_getByType(MapView)
  const nativeMap = map.find(({ type }) => typeof type === 'string')
  jest.spyOn(map.instance, 'fitToCoordinates').mockImplementation()
  fireEvent(nativeMap, 'layout', { nativeEvent: { layout: { width: 800 } } })
  fireEvent(nativeMap, 'mapReady')
  act(() => map.props.onRegionChangeComplete({ latitude: 53.9, longitude: 27.56, latitudeDelta: 0.2, longitudeDelta: 0.3 }))
}

beforeEach(async () => {
  queryClient.clear()
  await AsyncStorage.clear()
  SecureStore.getItemAsync.mockResolvedValue(null)
  SecureStore.deleteItemAsync.mockResolvedValue()
  Linking.getInitialURL.mockResolvedValue(null)
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  Location.watchPositionAsync.mockClear().mockReturnValue(new Promise(() => {}))
  server.routes = {
    'GET /tariffs': answer(TARIFFS),
    'GET /zones': answer([]),
    'GET /settings': answer({ country: BELARUS, passesOnSale: true }),
  }
  serveCars(carsOf(650))
})

test('6,500 cars make under 150 markers, an unchanged poll is a 304, and a poll draws only the markers that changed', async () => {
  serveCars(carsOf(6500))
  await launch()
  await screen.findByText('6500 cars free')
  await showWholeCity()
  expect(screen.UNSAFE_getAllByType(MapMarker).length).toBeLessThan(150)

  const drawn = jest.spyOn(MapMarker.prototype, 'render')
  const list = queryClient.getQueryData(carsQuery.queryKey)
  await poll()
  expect(lastStatus).toBe(304)
  expect(queryClient.getQueryData(carsQuery.queryKey)).toBe(list)
  serveCars(carsOf(6500).map((car) => ({ ...car, fuelPct: 71 })))
  await poll()
  await screen.findByText(/71% fuel/)
  expect(drawn).not.toHaveBeenCalled()

  serveCars([...carsOf(6500), { ...carsOf(1)[0], id: 'freed' }])
  await poll()
  await screen.findByText('6501 cars free')
  expect(drawn).toHaveBeenCalledTimes(1)
})

test('the last cars show before the network answers, and can\'t be booked once it has failed', async () => {
  await launch()
  await screen.findByText('650 cars free')
  screen.unmount()
  queryClient.clear()

  const held = []
  server.routes['GET /cars'] = (req) => held.push(req)
  await launch()
  expect(screen.getByText('650 cars free')).toBeOnTheScreen()

  await waitFor(() => expect(held).toHaveLength(1))
  server.routes['GET /cars'] = DROP
  held.forEach(DROP)
  await screen.findByText('Offline')
  fireEvent.press(screen.getByRole('button', { name: /^Nearest car/ }))
  expect(await screen.findByRole('button', { name: /^Book/ })).toBeDisabled()
})

test('a screen reader reaches Book and Close in the sheet that a link opened', async () => {
  Linking.getInitialURL.mockResolvedValue('hvilina://cars/car-3')
  await launch()
  await screen.findByText('1003 KM-7')

  const book = await screen.findByRole('button', { name: /^Book/ })
  const groups = []
  for (let node = book.parent; node; node = node.parent) {
    groups.push(typeof node.type === 'string' && node.props.accessible)
  }
  expect(groups).not.toContain(true)

  fireEvent.press(screen.getByRole('button', { name: 'Close' }))
  await waitFor(() => expect(screen.queryByText('1003 KM-7')).toBeNull())
})

test('the map turns to the user once the position comes', async () => {
  await launch()
  await screen.findByText('650 cars free')
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled())
  act(() => Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude: 53.93, longitude: 27.6 } }))
  expect(screen.UNSAFE_getByType(deviceAdapters.MapView).props.camera.points).toEqual([{ lat: 53.93, lng: 27.6 }])
})

test('a dialog closes on Android\'s Back and on VoiceOver\'s escape', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener')
  await launch()
  await screen.findByText('650 cars free')
  fireEvent.press(screen.getByRole('button', { name: 'Fuel' }))
  const close = screen.getByRole('button', { name: 'Close' })

  act(() => void (Platform.OS === 'android' ? onBack.mock.lastCall[1]() : fireEvent(close, 'accessibilityEscape')))
  expect(close).not.toBeOnTheScreen()
})

test('a build with no Maps key lists the cars', async () => {
  await launch({ MapView: undefined })
  expect((await screen.findAllByRole('button', { name: /Volkswagen Polo/ })).length).toBeGreaterThan(5)
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull()
  // The list's own timer would fire while the automatic clean-up waits.
  screen.unmount()
})

test('a secure store that throws after a restore from backup leads to Sign in, and is emptied for the new token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'))
  await launch()
  await screen.findByText('650 cars free')
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  expect(SecureStore.deleteItemAsync).toHaveBeenCalled()
})
