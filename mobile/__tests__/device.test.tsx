import { runInThisContext } from 'node:vm'
import { PortalProvider } from '@gorhom/portal'
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import * as Sharing from 'expo-sharing'
import { createRef } from 'react'
import { Platform } from 'react-native'
import MapView, { MapMarker, Polygon } from 'react-native-maps'
import deviceAdapters from '@/device'
import { cornersOf, viewportOf } from '@/device/map/geometry'
import { locate } from '@/stores/positionStore'

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }))
jest.mock('expo-image-picker')
jest.mock('expo-location')
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const { MapView: GoogleMap, DatePicker, CardForm, camera, position, notifications, sharePdf } = deviceAdapters

describe('the date picker', () => {
  /** Picks as the system does, in the phone's time zone, and resolves to the date given and the earliest one offered. */
  const pick = async (instant) => {
    const onPick = jest.fn()
    NativeDatePicker.open.mockClear().mockResolvedValue({ action: 'dateSetAction', timestamp: instant.getTime() })
    const picker = <DatePicker title="Born" value="2000-01-01" min="1920-01-01" max="2027-01-09" onPick={onPick} onCancel={jest.fn()} />
    render(picker, { wrapper: PortalProvider })
    const wheel = screen.UNSAFE_queryByType('RNDateTimePicker')
    if (Platform.OS === 'ios') {
      fireEvent(wheel, 'change', { nativeEvent: { timestamp: instant.getTime() } })
      fireEvent.press(screen.getByRole('button', { name: 'Done' }))
    }
    await waitFor(() => expect(onPick).toHaveBeenCalledTimes(1))
    return { date: onPick.mock.calls[0][0], earliest: new Date((wheel?.props ?? NativeDatePicker.open.mock.calls[0][0]).minimumDate) }
  }

  // Jest hands tests a copy of the environment, and only the real one moves the time zone.
  const environment = runInThisContext('process.env')
  afterEach(() => Object.assign(environment, { TZ: process.env.TZ }))

  test.each([['Europe/Minsk', 2], ['America/Los_Angeles', -8], ['Pacific/Kiritimati', 14]])(
    'gives the day that a phone in %s showed, from its first minute to its last',
    async (TZ, hoursAhead) => {
      Object.assign(environment, { TZ })
      for (const instant of [new Date('2008-01-09T00:00'), new Date('2008-01-09T23:59')]) {
        expect(instant.getTimezoneOffset()).toBe(-hoursAhead * 60)
        expect((await pick(instant)).date).toBe('2008-01-09')
      }
    },
  )

  test('reaches a birth in 1955', async () => {
    const { date, earliest } = await pick(new Date('1955-06-01T23:59'))
    expect([date, earliest.getFullYear()]).toEqual(['1955-06-01', 1920])
  })
})

describe('photos', () => {
  const imageOf = (width, height) => ({ width, height, saveAsync: async ({ format }) => ({ uri: `file:///out.${format}`, width, height }) })

  const decodesAs = (width, height) => ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => imageOf(width, height),
    resize: (size) => {
      const scale = size.width ? size.width / width : size.height / height
      return { renderAsync: async () => imageOf(width * scale, height * scale) }
    },
  })

  test.each([
    ['a landscape photo', [4000, 3000], [4000, 3000], [1600, 1200]],
    ['a portrait photo', [3000, 4000], [3000, 4000], [1200, 1600]],
    ['a photo that its EXIF turns upright', [4000, 3000], [3000, 4000], [1200, 1600]],
    ['a small photo', [640, 480], [640, 480], [640, 480]],
  ])('%s ends at most 1600 px long, and never enlarged', async (_, reported, decoded, [width, height]) => {
    decodesAs(...decoded)
    const photo = { uri: 'file:///in.heic', width: reported[0], height: reported[1] }
    expect(await camera.shrink(photo)).toEqual({ uri: 'file:///out.jpeg', width, height })
  })

  test.each([
    [{ canceled: false, assets: [{ uri: 'file:///licence.jpg' }] }, { uri: 'file:///licence.jpg' }],
    [{ canceled: true, assets: null }, null],
    [{ code: 'ERR', message: 'Lost' }, null],
    [null, null],
  ])('after the system ended the app behind the picker, %j is recovered as %j', async (pending, photo) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending)
    expect(await camera.recoverPick()).toEqual(photo)
  })

  test('the shutter takes its picture with the camera that was asked for', async () => {
    const shutter = createRef()
    render(<camera.Viewfinder ref={shutter} facing="front" onReady={jest.fn()} />)
    const view = screen.UNSAFE_getByType(CameraView)
    view.instance.takePictureAsync = async () => ({ uri: `file:///${view.props.facing}.jpg` })
    expect(await shutter.current.take()).toEqual({ uri: 'file:///front.jpg' })
  })
})

describe('the position', () => {
  afterEach(() => jest.useRealTimers())

  test('is the phone\'s fix', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.9, longitude: 27.56 } })
    expect(await locate(position)).toEqual({ lat: 53.9, lng: 27.56 })
  })

  test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('granted as %j is good for the check at the car: %s', async (details, allowed) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details })
    expect(await position.hasPermission()).toBe(allowed)
  })

  test('gives up on a call that never returns', async () => {
    jest.useFakeTimers()
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
    const located = locate(position)
    jest.advanceTimersByTime(10_000)
    await expect(located).rejects.toMatchObject({ code: 'no_position' })
  })
})

describe('the map', () => {
  const centre = { lat: 53.9, lng: 27.56 }
  const square = (size) => [[27, 53], [27 + size, 53], [27 + size, 53 + size], [27, 53]]

  const showMap = (props) => {
    render(<GoogleMap scheme="light" camera={{ points: [centre], zoom: 14 }} {...props} />)
    const map = screen.UNSAFE_getByType(MapView)
    const fit = jest.spyOn(map.instance, 'fitToCoordinates').mockImplementation()
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390 } } })
    fireEvent(screen.root, 'mapReady')
    return { map, fit }
  }

  test('shades where trips end and where they may not, holes included, and leaves the country bare', () => {
    const zones = ['travel', 'start_finish', 'no_parking']
      .map((kind) => ({ id: kind, kind, polygon: { type: 'Polygon', coordinates: [square(1), square(0.5)] } }))
    showMap({ zones })
    const shapes = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props)
    expect(new Set(shapes.map(({ fillColor }) => fillColor)).size).toBe(2)
    expect(shapes.map(({ coordinates, holes }) => [coordinates[1], holes.length]))
      .toEqual(Array(2).fill([{ latitude: 53, longitude: 28 }, 1]))
  })

  test('aims once it is ready, and takes no press on a marker for a dropped pin', () => {
    const onPress = jest.fn()
    const { map, fit } = showMap({ onPress })
    expect(fit).toHaveBeenCalledTimes(1)
    for (const action of ['marker-press', 'press']) {
      act(() => map.props.onPress({ nativeEvent: { action, coordinate: { latitude: 53.9, longitude: 27.56 } } }))
    }
    expect(onPress.mock.calls).toEqual([[centre]])
  })

  test('keeps the picture of a cluster only once its number is laid out', () => {
    showMap({ markers: [{ kind: 'cluster', id: 'cluster', label: '12 cars', count: 12, ...centre }] })
    expect(screen.UNSAFE_getByType(MapMarker).props.tracksViewChanges).toBe(true)
    fireEvent(screen.getByText('12'), 'layout')
    expect(screen.UNSAFE_getByType(MapMarker).props.tracksViewChanges).toBe(false)
  })

  test('shows a single point at the zoom that was asked for', () => {
    const lngs = cornersOf({ points: [centre], zoom: 14 }, 390).map(({ longitude }) => longitude)
    const longitudeDelta = Math.max(...lngs) - Math.min(...lngs)
    expect(longitudeDelta).toBeCloseTo(0.0335, 4)
    expect(viewportOf({ latitude: 53.9, longitude: 27.56, latitudeDelta: 0.04, longitudeDelta }, 390).zoom).toBeCloseTo(14)
  })
})

test('banners are asked for once a launch, and what the user then changes in the settings is seen', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false })
  expect([await notifications.requestPermission(), await notifications.requestPermission()]).toEqual([false, true])
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('a tap on a banner gives its notice back, also when it launched the app', async () => {
  const notice = { id: '7', kind: 'approved', title: 'Approved', body: 'Drive.', rentalId: null, carId: null, read: false, createdAt: '2027-01-09T10:00:00Z' }
  await notifications.show(notice)
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0]
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } })

  const handler = jest.fn()
  notifications.onOpen(handler)
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } })
  expect(handler.mock.calls).toEqual([[notice], [notice]])
})

test('the card form passes on what the provider\'s page posts', () => {
  const onMessage = jest.fn()
  render(<CardForm url="http://127.0.0.1/form" title="Card" onMessage={onMessage} onError={jest.fn()} />)
  fireEvent(screen.getByLabelText('Card'), 'message', { nativeEvent: { data: '{"last4":"4242"}' } })
  expect(onMessage).toHaveBeenCalledWith('{"last4":"4242"}')
})

test('a receipt that is shared twice is the newer file', async () => {
  await sharePdf('receipt.pdf', new Uint8Array([1, 2, 3]).buffer)
  await sharePdf('receipt.pdf', new Uint8Array([4]).buffer)
  const [uri, { mimeType }] = Sharing.shareAsync.mock.calls[1]
  expect([mimeType, ...await new File(uri).bytes()]).toEqual(['application/pdf', 4])
})
