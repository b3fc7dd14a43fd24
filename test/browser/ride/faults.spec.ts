import { rentalApi } from '@hvilina/types'
import { consoleApi, expect, expectAccessible, test } from '../harness'
import { button, expectState, expectText, heading, lookAgain } from './screens'

test('the fair meter: an End that the car did not answer is backdated, and the bill shows what was waived', async ({ openApp, newDriver, newCar, skip, desk }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar(), skip(0)])
  await driver.startTrip(car)
  await skip(10)
  await desk(consoleApi.changeCar, { params: car, body: { reply: 'silent' } })
  const page = await openApp({ driver })

  await button(page, 'End trip').click()
  await expect(page.getByRole('alert')).toContainText(/Car didn't respond, try again.*The meter still runs/)
  await expectText(page, 'you pay only until then: 3.00 Br')
  await expect(heading(page, 'Trip ended')).toBeHidden()

  await skip(40)
  await desk(consoleApi.changeCar, { params: car, body: { reply: 'ok' } })
  await button(page, 'End trip').click()
  await expectText(page, '40 min waived')
  await expectText(page, '3.00 Br')
})

test('with the replies to book, unlock and end dropped, the server sees each once and the app shows the truth', async ({ openApp, newDriver, newCar }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar()])
  const page = await openApp({ driver, path: `/cars/${car.id}` })
  const seen: string[] = []
  await page.route(/\/(rentals|commands)$/, async (route) => {
    seen.push(route.request().postDataJSON().command ?? 'book')
    await route.fetch()
    await route.abort('connectionreset')
  })

  await button(page, /^Book/).click()
  await expectText(page, 'Free waiting')
  await driver.inspect((await driver.call(rentalApi.current)).rental!)
  await lookAgain(page)
  await button(page, 'Unlock').click()
  await button(page, 'Pause').click()
  await expectState(page, 'Parked')
  await expect(page.getByRole('alert')).toBeHidden()
  await button(page, 'End trip').click()

  await expect(heading(page, 'Trip ended')).toBeVisible()
  expect(seen).toEqual(['book', 'unlock', 'lock', 'end'])
})

test('a trip outlives a server that is down, a restart and a phone that is offline', async ({ openApp, newDriver, newCar, skip, desk }) => {
  const [driver, car] = await Promise.all([newDriver(), newCar(), skip(0)])
  const { number } = await driver.startTrip(car)
  await skip(90)
  const page = await openApp({ driver })
  const timer = page.getByRole('timer')
  await expect(timer).toHaveText(/^1:30:/)

  await desk(consoleApi.setNetwork, { body: { signal: 'none' } })
  await page.reload()
  await expectText(page, /Your rental is kept.*\+375/)
  // The server's clock is an hour and a half ahead of the phone's.
  await expect(timer).toHaveText(/^1:3\d:/)

  await page.context().setOffline(true)
  await expectText(page, 'You are offline')
  for (const command of ['Lock', 'Pause', 'End trip']) {
    await expect(button(page, command)).toBeDisabled()
  }
  await expect(timer).not.toHaveText((await timer.textContent())!)
  await button(page, 'Help').click()
  await expectText(page, `Rental no. ${number}`)
  await expect(heading(page, 'After an accident')).toBeVisible()
  await expect(button(page, 'Call support')).toBeEnabled()
  await expectAccessible(page)
  await button(page, 'Back').click()

  await desk(consoleApi.setNetwork, { body: { signal: 'good' } })
  await page.context().setOffline(false)
  await button(page, 'End trip').click()
  await expect(heading(page, 'Trip ended')).toBeVisible()
  await expectText(page, '27.00 Br')
})
