import { readFile } from 'node:fs/promises'
import { fleetApi, helpApi, rentalApi } from '@hvilina/types'
import { consoleApi, expect, expectAccessible, test } from './harness'

const press = (within, name) => within.getByRole('button', { name, exact: true }).click()

/** Presses a button, and confirms its dialog with a reason. */
const act = async (page, name) => {
  await press(page, name)
  const dialog = page.getByRole('dialog')
  await dialog.getByLabel('Reason').fill('Checked on site')
  await press(dialog, name)
  await expect(dialog).toBeHidden()
}

const chooseFile = async (page, button, name, content) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) })
}

test('a newly drawn no-parking zone refuses an End', async ({ openOffice, openApp, newDriver, newCar, api, desk }) => {
  const [driver, car] = [await newDriver(), await newCar()]
  await driver.startTrip(car)
  const office = await openOffice({ role: 'fleet', path: 'zones' })
  const map = office.getByRole('group', { name: 'Map of the zones' })

  await press(office, 'Draw a zone')
  for (const [x, y] of [[200, 400], [280, 400], [280, 480], [200, 480], [200, 400]]) {
    await map.click({ position: { x, y } })
  }
  await expect(office.getByText(/^Drag a corner/)).toBeVisible()
  await map.hover({ position: { x: 280, y: 480 } })
  await office.mouse.down()
  await map.hover({ position: { x: 310, y: 500 } })
  await office.mouse.up()
  await office.getByRole('textbox', { name: 'Name' }).fill('Street fair')
  await office.getByLabel('Reason').fill('City order')
  await expectAccessible(office)
  await press(office, 'Save')
  await expect(office.getByRole('region', { name: 'No parking' })).toContainText('Street fair')
  await expectAccessible(office)

  const [corners] = (await api(fleetApi.zones)).find(({ name }) => name === 'Street fair').polygon.coordinates
  expect(new Set(corners.map(([lng]) => lng)).size, 'the dragged corner has a longitude of its own').toBe(3)
  const [lng, lat] = [0, 1].map((axis) => (corners[0][axis] + corners[2][axis]) / 2)
  await desk(consoleApi.changeCar, { params: car, body: { lat, lng } })
  const phone = await openApp({ driver })
  await press(phone, 'End trip')
  await expect(phone.getByText(/The car is in a no-parking zone/).first()).toBeVisible()

  await press(office, 'Edit Street fair')
  await act(office, 'Delete')
  await press(phone, 'End trip')
  await expect(phone.getByRole('heading', { name: 'Trip ended' })).toBeVisible()
})

test('zones and map layers come from GeoJSON, and a swapped file is refused', async ({ openOffice }) => {
  const page = await openOffice({ role: 'fleet', path: 'zones' })
  const ring = [[23.6, 52], [23.8, 52], [23.8, 52.2]]
  const brest = (corners) =>
    JSON.stringify({ type: 'Feature', properties: { name: 'Brest' }, geometry: { type: 'Polygon', coordinates: [corners] } })
  const choose = page.getByRole('button', { name: /^Choose/ })

  await press(page, 'Import')
  await chooseFile(page, choose, 'brest.geojson', brest(ring.map((position) => position.toReversed())))
  await expect(page.getByRole('alert')).toContainText('Latitude and longitude are swapped')
  await chooseFile(page, choose, 'brest.geojson', brest(ring))
  await page.getByRole('combobox', { name: 'Kind' }).click()
  await page.getByRole('option', { name: 'No parking' }).click()
  await expectAccessible(page)
  await press(page, 'Import 1 zone')

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('link', { name: 'Export' }).click()])
  expect(await readFile(await download.path(), 'utf8')).toContain('{"name":"Brest","zone_kind":"no_parking"}')

  await press(page, 'Base map')
  const metro = page.getByRole('group', { name: 'Metro stations' })
  await chooseFile(page, metro.getByRole('button', { name: /Upload|Replace/ }), 'metro.json', '{"type":"Point","coordinates":[27.5,53.9]}')
  await expect(metro).toContainText('1 feature')
})

test('a spreadsheet is previewed, mended and imported, and a car of it is edited', async ({ openOffice }) => {
  const page = await openOffice({ role: 'fleet', path: 'fleet?import' })
  const sheet = (carClass) => ['\uFEFFАвтопарк;;;;', 'ГОСНОМЕР;Модель;Класс;IMEI;Запас хода, км',
    '1001 аа-1;Belgee X50;Комфорт;belgee-1;610,5', ';;;;', `1002 АА-1;Belgee X70;${carClass};belgee-2;700`].join('\r\n')
  const choose = page.getByRole('button', { name: /^Choose/ })

  await chooseFile(page, choose, 'fleet.csv', sheet('Люкс'))
  await expect(page.getByRole('row', { name: /^5 “Люкс” is not a class/ })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled()
  await chooseFile(page, choose, 'fleet.csv', sheet('Премиум'))
  await expect(page.getByRole('row', { name: /1001 AA-1 Belgee X50 Comfort Saloon belgee-1 611/ })).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Import 2 cars')

  await page.getByRole('searchbox', { name: 'Car' }).fill('belgee-')
  await expect(page.getByRole('grid').getByRole('link')).toHaveText(['1001 AA-1', '1002 AA-1'])
  await expectAccessible(page)
  await page.getByRole('link', { name: '1002 AA-1' }).click()
  await press(page, 'Edit')
  await page.getByLabel('Fuel card PIN').fill('0042')
  await page.getByLabel('Reason').fill('Card issued')
  await press(page, 'Save')
  await expect(page.getByRole('region', { name: 'Belgee X70' })).toContainText('Stored encrypted')
})

test('a reported car is found on Today, opened, its damage recorded, and returned', async ({ openOffice, newDriver, newCar }) => {
  const [driver, car] = [await newDriver(), await newCar()]
  await driver.call(rentalApi.reportProblem, { params: await driver.book(car), body: { kind: 'damaged', note: '<b>Mirror</b> cracked' } })
  const page = await openOffice({ role: 'fleet' })

  await expect(page.getByRole('group', { name: 'Fleet in use' })).toContainText(/of 6\d\d cars/)
  await expect(page.getByRole('button', { name: /^In service [1-9]/ })).toBeVisible()
  await press(page, 'Revenue')
  await expect(page.getByRole('img', { name: /^Revenue by day/ })).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('listitem').filter({ hasText: `Reported damaged${car.plate}` }).getByRole('link', { name: 'Open' }).click()

  const [condition, damage] = ['Condition', 'Damage'].map((name) => page.getByRole('region', { name }))
  await act(page, 'Unlock')
  await expect(condition).toContainText('Unlocked')
  await expect(damage).toContainText('<b>Mirror</b> cracked')
  await expectAccessible(page)
  await press(damage, 'Accept')
  await expect(page.getByRole('dialog')).toContainText('<b>Mirror</b> cracked')
  await expect(page.getByLabel('What and where')).toHaveValue('')
  await page.getByLabel('What and where').fill('Crack in the left mirror')
  await press(page, 'Save')
  for (const action of ['Lock', 'Close alert', 'Return to drivers']) {
    await act(page, action)
  }
  await expect(page.getByRole('region', { name: 'Needs attention' })).toBeHidden()

  expect(await driver.call(helpApi.knownDamage, { params: await driver.book(car) })).toMatchObject([{ note: 'Crack in the left mirror' }])
})

test('a dot on the map names its car and opens it', async ({ openOffice, newCar, stack }) => {
  const car = await newCar({ ...stack.backend.ctx.config.country.centre, fuelPct: 5 })
  const page = await openOffice({ role: 'support', path: 'fleet?view=map' })
  const map = page.getByRole('group', { name: 'Map of the fleet' })

  await press(page, /^In service/)
  await map.hover()
  await expect(page.getByRole('tooltip')).toHaveText(car.plate)
  await map.click()
  await expect(page.getByRole('heading', { name: car.plate })).toBeVisible()
  await expect(page.getByText('Fuel at 5%')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Retire' })).toBeHidden()
})
