import { metresBetween } from '@hvilina/rules'
import { accountApi, fleetApi, rentalApi } from '@hvilina/types/driver'
import be from '@/lang/be'
import en from '@/lang/en'
import { translatorOf } from '@/lang/i18n'
import ru from '@/lang/ru'
import { call, send, setAddress, setSession } from '@/services/apiClient'
import { indexCars, markersIn } from '@/utils/clusters'
import { estimate } from '@/utils/estimate'
import { nearestCar, nearestFirst } from '@/utils/nearby'
import { carsOf, TARIFFS } from './support/catalogue'
import { answer, DROP, scriptedServer } from './support/scriptedServer'

describe('the API client', () => {
  const server = scriptedServer()
  const onRefused = jest.fn()

  beforeEach(() => {
    setAddress(server.url)
    setSession({ token: 'secret', onRefused: onRefused.mockClear() })
  })

  test('tries a GET three times in all, and signs nobody out', async () => {
    server.routes['GET /me'] = DROP
    await expect(call(accountApi.me)).rejects.toMatchObject({ code: 'unreachable' })
    expect(server.count('GET /me')).toBe(3)
    expect(onRefused).not.toHaveBeenCalled()
  })

  test.each([['a dropped reply', DROP], ['a gateway\'s error', answer('Bad gateway', 502)]])('sends a POST once after %s', async (_, fault) => {
    server.routes['POST /rentals'] = fault
    await expect(call(rentalApi.book, { body: { carId: 'a', tariffId: 'b' } })).rejects.toMatchObject({ code: 'unreachable' })
    expect(server.seen).toEqual(['POST /rentals'])
  })

  test('tells a slow server from an unreachable one', async () => {
    server.routes['POST /rentals'] = () => {}
    await expect(send({ method: 'post', url: '/rentals', timeout: 50 })).rejects.toMatchObject({ code: 'timeout' })
  })

  test.each([['debt_open', 'debt_open'], ['from_a_newer_server', 'server_error']])('shows the message of the refusal %s', async (sent, code) => {
    server.routes['GET /zones'] = answer({ code: sent, message: 'You owe 6.50 Br.' }, 409)
    await expect(call(fleetApi.zones)).rejects.toMatchObject({ code, message: 'You owe 6.50 Br.' })
    expect(server.seen).toHaveLength(1)
  })

  test('ends the session that the server refused, and not one that began since', async () => {
    server.routes['GET /me'] = answer({ code: 'not_signed_in', message: 'Sign in.' }, 401)
    const late = call(accountApi.me).catch(() => {})
    setSession({ token: 'newer', onRefused })
    await late
    expect(onRefused).not.toHaveBeenCalled()

    await call(accountApi.me).catch(() => {})
    expect(onRefused).toHaveBeenCalledTimes(1)
  })
})

describe('the languages', () => {
  const placeholdersOf = (texts) => (typeof texts === 'string' || 'one' in texts
    ? new Set(JSON.stringify(texts).match(/%\{(?!count)\w+\}/g))
    : Object.fromEntries(Object.entries(texts).map(([key, inner]) => [key, placeholdersOf(inner)])))

  test.each([['Russian', ru], ['Belarusian', be]])('%s fills in the same values as English', (_, texts) => {
    expect(placeholdersOf(texts)).toEqual(placeholdersOf(en))
  })

  test.each([
    ['en', 1, '1 car free'],
    ['en', 0, '0 cars free'],
    ['ru', 21, 'Свободна 21 машина'],
    ['ru', 412, 'Свободно 412 машин'],
    ['be', 23, '23 вольныя машыны'],
    ['be', 11, '11 вольных машын'],
  ])('%s counts %i', (language, count, text) => {
    expect(translatorOf(language)('map.carsFree', { count })).toBe(text)
  })

  test('a value is filled in as it is, and a key that a newer server led to breaks no screen', () => {
    const t = translatorOf('en')
    expect(t('common.photo.add', { label: '$& %{label}', count: 2 })).toBe('$& %{label}: add a photo')
    expect(t('car.classes.van')).toBe('car.classes.van')
  })
})

describe('the markers of 6,500 cars', () => {
  const index = indexCars(carsOf(6500))

  test.each([3, 10, 12, 14, 16, 19])('are under 150 and leave no car out, on a screen that holds the whole city at zoom %i', (zoom) => {
    const markers = markersIn(translatorOf('en'), index, { bounds: [27.4, 53.8, 27.72, 54], zoom })
    expect(markers.length).toBeLessThan(150)
    expect(markers.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(6500)
  })
})

test('the cars within a walk stand in the order of their true distances, to the metre', () => {
  const [cars, origin] = [carsOf(6500), { lat: 53.93, lng: 27.6 }]
  const ordered = nearestFirst(cars, origin)
  const metres = ordered.map((car) => metresBetween(origin, car)).filter((way) => way < 3000)
  expect(metres.length).toBeGreaterThan(500)
  expect(metres.filter((way, index) => way < metres[index - 1] - 1)).toEqual([])
  expect(nearestCar(cars, origin)).toBe(ordered[0])
  expect(nearestCar(cars, origin, ordered[0].id)).toBe(ordered[1])
})

test.each([
  ['half an hour', { driveMin: 30 }, [900, 7900, null, 4900]],
  ['a day out', { driveMin: 180, parkMin: 480 }, [10_200, 7900, null, 9700]],
  ['a Fix trip within its allowance', { driveMin: 26, fix: { price: 600, quotedMin: 20 } }, [780, 7900, 600, 4900]],
  ['a Fix trip that overruns', { driveMin: 27, fix: { price: 600, quotedMin: 20 } }, [810, 7900, 810, 4900]],
  ['an insured trip with 30 Pass minutes', { driveMin: 40, insured: true, passMinutes: 30 }, [500, 8100, null, 500]],
])('the four tariffs price %s', (_, plan, costs) => {
  expect(TARIFFS.map((tariff) => estimate(tariff, { parkMin: 0, insured: false, fix: null, passMinutes: 0, ...plan }))).toEqual(costs)
})
