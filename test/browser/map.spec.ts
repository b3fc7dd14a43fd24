import { rentalApi } from '@hvilina/types'
import { consoleApi, expect, expectAccessible, LANDMARKS, test } from './harness'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const pins = (page, carClass = '\\w+') => button(page, new RegExp(`, ${carClass}, \\w{4} \\w{2}-\\d$`))
const freeCount = async (page) => Number.parseInt(await page.getByRole('heading', { name: /cars? free$/ }).innerText())
const expectBooked = (page) => expect(page.getByText('Free waiting', { exact: true })).toBeVisible()
const rentalOf = async (driver) => (await driver.call(rentalApi.current)).rental

test('a returning driver books the nearest car in two taps, also with Reduce Motion on and the reply lost', async ({ openApp, newDriver, newCar }) => {
  const [driver, car] = [await newDriver(), await newCar()]
  const page = await openApp({ driver, position: car, browser: { reducedMotion: 'reduce' } })
  let bookings = 0
  await page.route('**/rentals', async (route) => {
    bookings += 1
    await route.fetch()
    await route.abort()
  })

  await button(page, /^Nearest car/).click()
  await expect(pins(page)).toHaveCount(1)
  await button(page, 'Book · 15 minutes free').click()

  await expectBooked(page)
  expect([bookings, (await rentalOf(driver)).carId]).toEqual([1, car.id])
})

test('acceptance check 4: of two drivers who book one car, one has it and the other sees "Car already taken"', async ({ openApp, newDriver, newCar }) => {
  const car = await newCar()
  const drivers = [await newDriver(), await newDriver()]
  const pages = await Promise.all(drivers.map((driver) => openApp({ driver, position: car, path: `/cars/${car.id}` })))
  // Both requests are held, and then let go together.
  const held = []
  for (const page of pages) {
    await page.route('**/rentals', (route) => held.push(route), { times: 1 })
    await expect(button(page, /^Book/)).toBeEnabled()
  }
  await Promise.all(pages.map((page) => button(page, /^Book/).click()))
  await expect.poll(() => held.length).toBe(2)
  await Promise.all(held.map(async (route) => route.fulfill({ response: await route.fetch() })))

  const rentals = await Promise.all(drivers.map(rentalOf))
  expect(rentals.filter(Boolean)).toHaveLength(1)
  const [winner, loser] = rentals[0] ? pages : pages.toReversed()
  await expectBooked(winner)
  await expect(loser.getByText('Car already taken')).toBeVisible()

  await button(loser.getByRole('dialog'), /^Nearest car/).click()
  await button(loser, /^Book/).click()
  await expectBooked(loser)
})

test('a guest browses the map without location, filters it, and keeps the cars offline', async ({ openApp }) => {
  const page = await openApp({ locationAllowed: false })

  await test.step('the capital shows, with a way to the settings', async () => {
    await expect(pins(page).first()).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Open settings').click()
    await expect(button(page, /^Nearest car.* walk/)).toBeVisible()
  })

  await test.step('class and fuel narrow the pins and the list', async () => {
    const all = await freeCount(page)
    await page.getByRole('checkbox', { name: 'Comfort' }).click()
    await expect(pins(page, '(Economy|Premium)')).toHaveCount(0)
    const comfort = await freeCount(page)
    expect(comfort).toBeLessThan(all)

    await button(page, 'Fuel').click()
    await page.getByRole('radio', { name: '70% or more' }).click()
    await button(page, 'List').click()
    await expect(button(page, /Comfort.* ([7-9]\d|100)% fuel/).nth(5)).toBeVisible()
    await expect(button(page, /, [1-6]\d% fuel/)).toHaveCount(0)
    expect(await freeCount(page)).toBeLessThan(comfort)
  })

  await test.step('offline, the list stays and booking waits', async () => {
    await page.context().setOffline(true)
    await expect(page.getByText('Offline', { exact: true })).toBeVisible()
    await expectAccessible(page)
    await button(page, /^Nearest car/).click()
    await expect(button(page, /^Book/)).toBeDisabled()

    await page.context().setOffline(false)
    await button(page, /^Book/).click()
    await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible()
    await expectAccessible(page)
  })
})

test('a driver whose phone has lost its token signs in past a dropped request and a wrong code, and the trip comes back', async ({ openApp, newDriver, newCar, desk }) => {
  const driver = await newDriver()
  await driver.startTrip(await newCar())
  const page = await openApp({ position: null })
  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 })

  await button(page, 'Sign in').click()
  await page.getByRole('textbox', { name: 'Phone number' }).fill(driver.phone.replace('+375', '8 0'))
  await button(page, 'Get code').click()
  await expect(page.getByRole('alert')).toContainText('Can’t reach Hvilina')
  await button(page, 'Try again').click()

  const field = page.getByRole('textbox', { name: 'Code from the SMS' })
  await field.waitFor()
  const [code] = (await desk(consoleApi.sms, { query: { phone: driver.phone } }))[0].text.match(/\d{6}/)
  await field.fill(code === '000000' ? '111111' : '000000')
  await expect(page.getByRole('alert')).toContainText(/code/)
  await expectAccessible(page)
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await expect(button(page, 'End trip')).toBeEnabled()
})

test('the sheet compares the four tariffs, and books the cheapest', async ({ openApp, newDriver, newCar, desk }) => {
  const [driver, car] = [await newDriver(), await newCar()]
  await desk(consoleApi.addPass, { params: driver, body: { class: 'economy', minutes: 10 } })
  const page = await openApp({ driver, position: car, path: `/cars/${car.id}`, scheme: 'dark' })
  await expect(page.getByRole('radio', { name: /^Pass 10 min left/ })).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Which is cheapest?').click()
  await expect(button(page, /^Minute.*Cheapest 6\.00/)).toBeVisible()
  await button(page, 'Driving: more').click({ clickCount: 7 })
  await expect(button(page, /^Minute.* 105\.00/)).toBeVisible()
  await expectAccessible(page)

  await button(page, /^Day Cheapest 79\.00/).click()
  await page.getByRole('switch', { name: 'Extended insurance' }).click()
  await button(page, /^Book/).click()
  await expectBooked(page)
  expect(await rentalOf(driver)).toMatchObject({ terms: { kind: 'daily' }, extInsurance: true })
})

test('Fix takes a pin where a trip may end, says its rules first, and renews a quote that has expired', async ({ openApp, newDriver, newCar, skip }) => {
  const [driver, car] = [await newDriver(), await newCar(LANDMARKS.station)]
  const page = await openApp({ driver, position: car, path: `/cars/${car.id}` })
  await page.getByRole('radio', { name: /^Fix/ }).click()
  await expect(button(page, /Airport/i)).toBeVisible()

  // Hovering waits until the map has come to rest, with the whole city in view.
  await expect(pins(page)).toHaveCount(1)
  await pins(page).hover()
  await page.mouse.click(385, 5)
  await expect(page.getByText('A trip can’t end there.')).toBeVisible()
  const carPin = await pins(page).boundingBox()
  await page.mouse.click(carPin.x - 40, carPin.y)
  const terms = await page.getByText(/for a trip of up to.*every minute past.*costs 0\.30\sBr.*holds until/).innerText()

  await skip(6)
  await button(page, /^Book/).click()
  await expect(page.getByText('This Fix price has expired.')).toBeVisible()
  await button(page, /^Book/).click()
  await expectBooked(page)
  expect(await rentalOf(driver)).toMatchObject({ fixQuote: Math.round(Number.parseFloat(terms) * 100) })
})

test('with no map, a driver books a Fix trip to a stored place from the list', async ({ openApp, newDriver, newCar }) => {
  const [driver, car] = [await newDriver(), await newCar()]
  const page = await openApp({ driver, position: car, hasMap: false })
  await button(page, /^Nearest car/).click()
  await page.getByRole('radio', { name: /^Fix/ }).click()
  await button(page, /Airport/i).click()
  await button(page, /^Book/).click()

  await expectBooked(page)
  expect(await rentalOf(driver)).toMatchObject({ carId: car.id, fixDestLat: LANDMARKS.airport.lat })
})

test('the radar tells of a car that comes free nearby, and its notice opens the car', async ({ openApp, newDriver, newCar, skip }) => {
  const page = await openApp({ driver: await newDriver(), position: LANDMARKS.airport })
  await button(page, 'Radar').click()
  await page.getByRole('radio', { name: 'Premium' }).click()
  await expectAccessible(page)
  await button(page, 'Start radar').click()
  await expect(button(page, 'Radar is on')).toBeVisible()

  const car = await newCar({ class: 'premium', ...LANDMARKS.airport })
  await skip(1)
  await page.getByRole('button', { name: 'Radar found a car' }).click()
  await expect(page.getByRole('dialog', { name: 'Car' }).getByText(car.plate)).toBeVisible()
})
