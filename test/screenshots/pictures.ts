import { metresFromTestDriver } from '@hvilina/dev/city/landmarks'
import { MINUTE_MS } from '@hvilina/rules'
import { fleetApi } from '@hvilina/types'
import { consoleApi, expect, LANDMARKS, setHandset, test } from '../browser/harness'
import { savePhones, saveWindow, shoot } from './album'

// The pictures of the docs: the built-in city, with made-up data, in Minsk's evening rush hour.

test.use({ seed: 'full', startsAt: new Date().setUTCHours(15, 50) })

test('the back office', async ({ openOffice, stack }) => {
  const trips = stack.backend.ctx.db.selectFrom('rentals').select('id').where('state', '=', 'driving')
  await expect.poll(async () => (await trips.execute()).length, { timeout: 120_000 }).toBeGreaterThan(24)
  const page = await openOffice()
  await expect(page.getByText(/^Free \d+/)).toBeVisible()
  await saveWindow('office', await shoot(page))
})

test('the app', async ({ openApp, newDriver, api, desk, skip }) => {
  const driver = await newDriver({ bonusBalance: 1000 })
  const [car] = (await api(fleetApi.cars)).sort((a, b) => metresFromTestDriver(a) - metresFromTestDriver(b))
  const page = await openApp({ driver, browser: { deviceScaleFactor: 1.5 } })
  const shots: Buffer[] = []
  const shootWith = async (name: string | RegExp, path = '/'): Promise<void> => {
    await page.goto(path)
    await expect(page.getByRole('button', { name })).toBeVisible()
    shots.push(await shoot(page))
  }

  await shootWith(/^Nearest car/)
  await shootWith(/^Book/, `/cars/${car.id}`)

  await driver.startTrip(car)
  const { arrivesAt } = await desk(consoleApi.drive, { params: car, body: LANDMARKS.arena })
  await skip((Date.parse(arrivesAt) - Date.parse((await desk(consoleApi.clock)).now)) / MINUTE_MS)
  await setHandset(page, { position: LANDMARKS.arena })
  await page.emulateMedia({ colorScheme: 'dark' })
  await shootWith('End trip')

  await page.emulateMedia({ colorScheme: 'light' })
  await page.getByRole('button', { name: 'End trip' }).click()
  await expect(page.getByText(/^Paid/)).toBeVisible()
  await savePhones('app', [...shots, await shoot(page)])
})
