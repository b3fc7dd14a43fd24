import { BELARUS } from '@hvilina/types/driver'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import * as SecureStore from 'expo-secure-store'
import { AppState, Linking } from 'react-native'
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
const serveCars = (cars) => {
  const etag = `"${++version}"`
  server.routes['GET /cars'] = (req, res) =>
    (req.headers['if-none-match'] === etag ? res.writeHead(304).end() : answer(cars)(req, res.setHeader('ETag', etag)))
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
  Location.watchPositionAsync.mockReturnValue(new Promise(() => {}))
  server.routes = {
    'GET /tariffs': answer(TARIFFS),
    'GET /zones': answer([]),
    'GET /settings': answer({ country: BELARUS, passesOnSale: true }),
  }
  serveCars(carsOf(650))
})

test('650 cars make a bounded number of markers, and a poll draws only those that changed', async () => {
  await launch()
  await screen.findByText('650 cars free')
  await showWholeCity()
  expect(screen.UNSAFE_getAllByType(MapMarker).length).toBeLessThan(150)

  const drawn = jest.spyOn(MapMarker.prototype, 'render')
  await poll()
  serveCars(carsOf(650).map((car) => ({ ...car, fuelPct: 71 })))
  await poll()
  await screen.findByText(/71% fuel/)
  expect(drawn).not.toHaveBeenCalled()

  serveCars([...carsOf(650), { ...carsOf(1)[0], id: 'freed' }])
  await poll()
  await screen.findByText('651 cars free')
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

test('polling is told to stop in the background', async () => {
  await launch()
  await screen.findByText('650 cars free')
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
  act(() => listeners.forEach(([, listener]) => listener('background')))
  expect(focusManager.isFocused()).toBe(false)
})
