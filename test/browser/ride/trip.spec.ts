import { accountApi, rentalApi } from '@hvilina/types'
import { consoleApi, expect, expectAccessible, LANDMARKS, test } from '../harness'
import { button, expectState, expectText, heading, lookAgain } from './screens'

test.beforeEach(({ skip }) => skip(0))

test('check 7: 20 minutes of driving and 5 parked cost 650', async ({ openApp, newDriver, newCar, skip, desk }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  await driver.inspect(await driver.book(car))
  const page = await openApp({ driver })
  await button(page, 'Unlock').click()
  await expectState(page, 'Driving')

  await skip(19.25)
  await lookAgain(page)
  await expect(page.getByRole('timer')).toHaveText(/^19:/)
  await expectText(page, '6.00 Br')
  await expectAccessible(page)
  await skip(0.75)
  await button(page, 'Pause').click()
  await expectState(page, 'Parked')
  await skip(5)
  await button(page, 'End trip').click()

  await expect(heading(page, 'Trip ended')).toBeVisible()
  await expectText(page, '6.50 Br')
  await expectText(page, /^25\smin .* the car confirmed it was locked at \d\d:\d\d$/)
  await expectText(page, /^Paid · /)
  await expectAccessible(page)
  expect(await desk(consoleApi.charges, { params: driver })).toEqual([{ amount: 650, status: 'captured' }])
})

test('check 8: insurance switched on at minute 10 of 20 adds 50, and cannot be switched off', async ({ openApp, newDriver, newCar, skip }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  const params = await driver.startTrip(car)
  const page = await openApp({ driver })
  const insurance = page.getByRole('switch', { name: 'Extended insurance' })

  await skip(10)
  await insurance.click()
  await expect(insurance).toBeChecked()
  await expect(insurance).toBeDisabled()
  await skip(10)
  await button(page, 'End trip').click()

  await expect(heading(page, 'Trip ended')).toBeVisible()
  await expectText(page, '6.50 Br')
  await expectText(page, /^0\.50$/)
  expect((await driver.call(rentalApi.read, { params })).lines).toContainEqual({ kind: 'insurance', quantity: 10, rate: 5, amount: 50 })
})

test('check 9: outside the zone End is refused, and the screen says how far it is to where it can end', async ({ openApp, newDriver, newCar, desk }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  await driver.startTrip(car)
  const page = await openApp({ driver })
  await expectText(page, 'You can end here')

  // With its polls failing, the phone learns where the car is only from the refusal.
  await page.route('**/rentals/current', (route) => route.abort())
  await desk(consoleApi.changeCar, { params: car, body: LANDMARKS.barysaw })
  await button(page, 'End trip').click()
  await expectText(page, /^4\d(\.\d)?\skm to where you can end$/)
  await page.unroute('**/rentals/current')
  await lookAgain(page)
  await expect(page.getByRole('alert').filter({ hasText: /outside the zone.*The meter still runs/ })).toBeVisible()
  await expectState(page, 'Driving')
  expect((await driver.call(rentalApi.current)).rental).toMatchObject({ state: 'driving' })

  await desk(consoleApi.changeCar, { params: car, body: { ...LANDMARKS.airport, ignitionOff: false } })
  await lookAgain(page)
  await expectText(page, 'You can end here')
  await expect(page.getByRole('alert')).toBeHidden()
  await button(page, 'End trip').click()
  await expect(page.getByRole('alert')).toContainText(/The engine is running.*The meter still runs/)
  await button(page, 'Pause').click()
  await expect(page.getByRole('alert')).toContainText('Switch it off, then tap Pause again')

  await desk(consoleApi.changeCar, { params: car, body: { ignitionOff: true, doorsClosed: false } })
  await button(page, 'End trip').click()
  await expect(page.getByRole('alert')).toContainText('A door is open')
  await desk(consoleApi.changeCar, { params: car, body: { doorsClosed: true } })
  await button(page, 'End trip').click()
  await expect(heading(page, 'Trip ended')).toBeVisible()
})

test('a daily trip shows the end of its paid day, and 25 hours with the last one driven cost 9700', async ({ openApp, newDriver, newCar, skip }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  await driver.startTrip(car, { tariff: 'daily' })
  await skip(180)
  const page = await openApp({ driver })

  await expectText(page, /^Paid until /)
  await button(page, 'End trip').click()
  await expectText(page, 'You have 21 h of paid time left. Ending gives the car up and costs 79.00 Br')
  await button(page, 'Go on with the trip').click()

  await skip(22 * 60)
  await lookAgain(page)
  await expectText(page, 'The paid day is over')
  await button(page, 'End trip').click()
  await expect(heading(page, 'Trip ended')).toBeVisible()
  await expectText(page, '97.00 Br')
})

test('a Fix trip counts down to its overrun, and names the higher price before it ends off its pin', async ({ openApp, newDriver, newCar, skip }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar(LANDMARKS.upperTown)])
  const { terms } = await driver.startTrip(car, { tariff: 'fix', pin: { ...LANDMARKS.upperTown, lat: LANDMARKS.upperTown.lat - 0.036 } })
  expect(terms.fix).toEqual({ quotedMin: 19, price: 570 })
  await skip(20.25)
  const page = await openApp({ driver })
  await expectText(page, /^The price holds for another 3:\d\d$/)
  await expectText(page, '5.70 Br')

  await skip(6)
  await lookAgain(page)
  await expectText(page, 'The Fix time is over')
  await button(page, 'End trip').click()
  await expect(page.getByRole('dialog', { name: 'End the trip here?' })).toContainText(/4\skm from your pin.*8\.10\sBr/)
  await button(page, 'End here').click()
  await expect(heading(page, 'Trip ended')).toBeVisible()
  await expectText(page, '8.10 Br')
})

test('a problem soon after the unlock leads to a free End', async ({ openApp, newDriver, newCar, skip }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  await driver.startTrip(car)
  await skip(3)
  const page = await openApp({ driver })

  await button(page, 'Report a problem').click()
  await page.getByRole('radio', { name: 'It won’t start' }).click()
  await button(page, 'Send report').click()
  await expectText(page, /^End the trip here by \d\d:\d\d$/)
  await button(page, 'End trip for free').click()

  await expectText(page, 'Nothing to pay')
  await expect(button(page, /^Nearest car/)).toBeVisible()
})

test('under 30% of fuel the app shows the fuel card\'s PIN, and a fuller tank earns a bonus', async ({ openApp, newDriver, newCar, desk }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar({ fuelPct: 30 })])
  await driver.startTrip(car)
  const page = await openApp({ driver })
  await expect(page.getByRole('img', { name: /^Fuel: 30%/ })).toBeVisible()
  await expect(button(page, /^Fuel is low/)).toBeHidden()

  await desk(consoleApi.changeCar, { params: car, body: { fuelPct: 29 } })
  await lookAgain(page)
  await button(page, /^Fuel is low/).click()
  await button(page, 'Show the PIN').click()
  await expect(page.getByRole('status').filter({ hasText: 'Fuel card PIN' })).toContainText(/\d{4}$/)
  await expectAccessible(page)

  await desk(consoleApi.changeCar, { params: car, body: { fuelPct: 95 } })
  await lookAgain(page)
  await expectText(page, 'You earned 3 Br in bonuses for refuelling.')
  expect(await driver.call(accountApi.me)).toMatchObject({ bonusBalance: 300 })
})
