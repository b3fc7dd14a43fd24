import * as InvitationService from '@hvilina/backend/services/staff/InvitationService'
import { authenticatorOf } from '@hvilina/backend/utils/totp'
import { startBackend } from '@hvilina/dev/stack/startBackend'
import { dropDatabase } from '@hvilina/dev/standins/database'
import type { Page } from '@playwright/test'
import { CITY, FLEET } from '../support/firstRunFiles'
import { newDatabaseUrl } from '../support/testDatabase'
import { test as base, expect, expectAccessible, MONITOR } from './harness'
import { OFFICE_FOLDER } from './harness/builds'

const test = base.extend<{ firstLink: string }>({
  // On a backend of its own, with nothing seeded. Asking for `officeUrl` has the pages built.
  firstLink: async ({ officeUrl: _built }, use, { outputDir }) => {
    const config = { databaseUrl: newDatabaseUrl(), officeFolder: OFFICE_FOLDER }
    const { ctx, url, close } = await startBackend({ config, photoFolder: outputDir })
    await use(url + await InvitationService.appointAdmin(ctx, { name: 'Vera Lis', email: 'vera@hvilina.example' }))
    await close()
    await dropDatabase(config.databaseUrl)
  },
})

const importFile = async (page: Page, name: string, text: string, button: string) => {
  await page.getByRole('dialog').locator('input[type=file]').setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })
  await page.getByRole('button', { name: button }).click()
}

test('the first administrator of an empty database is led through zones, tariffs and the fleet', async ({ firstLink, newPage }) => {
  const page = await newPage({ browser: { viewport: MONITOR } })
  const complaints: string[] = []
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()))
  const guide = page.getByRole('region', { name: 'Three steps to the first trip' })
  const backToToday = () => page.getByRole('link', { name: 'Today' }).click()

  await page.goto(firstLink)
  await page.getByLabel('New password').fill('storks nest on poles')
  await page.getByLabel('The same again').fill('storks nest on poles')
  await page.getByRole('textbox', { name: 'Code' }).fill(authenticatorOf(await page.getByRole('code').innerText()).generate())
  await page.keyboard.press('Enter')
  await expect(guide).toBeVisible()
  await expectAccessible(page)

  await guide.getByRole('link', { name: 'Open the map' }).click()
  await page.getByRole('button', { name: 'Import', exact: true }).click()
  await importFile(page, 'minsk.geojson', JSON.stringify(CITY), 'Import 1 zone')
  await backToToday()

  await guide.getByRole('link', { name: 'Open the tariffs' }).click()
  await page.getByRole('group', { name: 'Economy · Per minute' }).getByRole('button', { name: 'Set prices' }).click()
  for (const [label, text] of [['of driving', '0,3'], ['parked', '0.10'], ['extended insurance', '0.05'], ['Reason', 'The launch']]) {
    await page.getByRole('dialog').getByLabel(label).fill(text)
  }
  await page.getByRole('button', { name: 'Save' }).click()
  await backToToday()
  await expect(guide.getByRole('img', { name: 'Done' })).toHaveCount(2)

  await guide.getByRole('link', { name: 'Import cars' }).click()
  await importFile(page, 'fleet.csv', FLEET, 'Import 1 car')
  await backToToday()
  await expect(page.getByRole('heading', { name: 'Today', level: 1 })).toBeVisible()
  await expect(guide).toBeHidden()
  expect(complaints).toEqual([])
})
