import { inTransaction } from '@hvilina/backend/services/context'
import * as AuditService from '@hvilina/backend/services/staff/AuditService'
import { authenticatorOf } from '@hvilina/backend/utils/totp'
import { createTestOperator } from '@hvilina/dev/seed/operators'
import { bonusApi, fleetApi, helpApi } from '@hvilina/types'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, test } from './harness'

const confirm = async (page: Page, button: string, reason = 'As agreed') => {
  const dialog = page.getByRole('dialog').filter({ has: page.getByLabel('Reason') })
  // Key by key, since a data grid around the dialog has its own use for the space bar.
  await dialog.getByLabel('Reason').pressSequentially(reason)
  await dialog.getByRole('button', { name: button }).click()
  await expect(dialog).toBeHidden()
}

test('a colleague is invited, enrols an authenticator, signs in, searches, and is shut out', async ({ openOffice, newCar }) => {
  const admin = await openOffice({ path: 'staff' })
  await admin.getByRole('button', { name: 'Invite' }).click()
  await admin.getByRole('textbox', { name: 'Name' }).fill('Vera Lis')
  await admin.getByRole('textbox', { name: 'Email' }).fill('Vera@hvilina.example ')
  await confirm(admin, 'Make a link', 'New hire')
  const link = await admin.getByRole('textbox', { name: 'Link' }).inputValue()
  await admin.getByRole('button', { name: 'Close' }).click()
  await expect(admin.getByRole('row', { name: /Vera Lis/ })).toContainText('Invited')
  await expectAccessible(admin)

  const vera = await openOffice({ role: null, path: link })
  const authenticator = authenticatorOf((await vera.getByRole('code').innerText()).replaceAll(' ', ''))
  await expectAccessible(vera)
  await vera.getByLabel('New password').fill('storks nest on poles')
  await vera.getByLabel('The same again').fill('storks nest on pole')
  await vera.getByRole('textbox', { name: 'Code' }).fill(authenticator.generate())
  await vera.getByRole('button', { name: 'Enter the back office' }).click()
  await expect(vera.getByText('The two passwords differ.')).toBeVisible()
  await vera.getByLabel('The same again').fill('storks nest on poles')
  await vera.getByRole('button', { name: 'Enter the back office' }).click()
  await vera.getByRole('button', { name: /Vera Lis/ }).click()
  await vera.getByRole('menuitem', { name: 'Sign out' }).click()
  await expect(vera.getByRole('heading', { name: 'Sign in to the back office' })).toBeVisible()

  await vera.goto('pricing')
  await vera.getByLabel('Email').fill('vera@hvilina.example')
  await vera.getByLabel('Password').fill('storks nest on poles')
  await vera.getByLabel('Code').fill('000 000')
  await vera.getByRole('button', { name: 'Sign in' }).click()
  await expect(vera.getByRole('alert')).toContainText('The email, the password or the code is wrong')
  await expectAccessible(vera)
  await vera.getByLabel('Code').fill(authenticator.generate({ timestamp: Date.now() + 30_000 }))
  await vera.getByLabel('Code').press('Enter')
  await expect(vera.getByRole('group', { name: 'Economy · Per minute' })).toContainText('0.30 Br')
  await expect(vera.getByRole('button', { name: 'Edit' }).or(vera.getByRole('link', { name: 'Staff' }))).toHaveCount(0)

  const car = await newCar()
  await vera.getByRole('combobox', { name: /Phone, name, plate/ }).fill(car.plate.toLowerCase().replace(/\W/g, ''))
  await expect(vera.getByRole('option', { name: car.plate })).toBeVisible()
  await vera.keyboard.press('Enter')
  await expect(vera).toHaveURL(`fleet/${car.id}`)

  await admin.getByRole('button', { name: 'Actions: Vera Lis' }).click()
  await admin.getByRole('menuitem', { name: 'Disable' }).click()
  await confirm(admin, 'Disable', 'Left the company')
  await vera.getByRole('link', { name: 'Today' }).or(vera.getByLabel('Email')).click()
  await expect(vera.getByRole('heading', { name: 'Sign in to the back office' })).toBeVisible()

  await admin.getByRole('link', { name: 'Audit log' }).click()
  await admin.getByRole('combobox', { name: 'Action' }).click()
  await admin.getByRole('option', { name: 'Disabled an operator' }).click()
  await admin.reload()
  await expect(admin.getByRole('row', { name: /Vera Lis/ })).toHaveText(/Disabled an operator.*Left the company/)
  await expectAccessible(admin)
  await admin.getByLabel('To', { exact: true }).fill('2020-01-01')
  await admin.getByRole('button', { name: 'Clear filters' }).click()
  await expect(admin.getByRole('row', { name: /Vera Lis/ })).toHaveCount(2)
  await expect(admin.getByLabel('To', { exact: true })).toBeEmpty()
})

test('an administrator abroad sets a price, a promo code, a place and the insurance text', async ({ openOffice, api, newDriver }) => {
  const page = await openOffice({ path: 'pricing', browser: { timezoneId: 'America/Los_Angeles' } })
  const daily = page.getByRole('group', { name: 'Premium · Daily' })
  await daily.getByRole('button', { name: 'Edit' }).click()
  await page.getByLabel('Price of 24 hours').fill('1,200')
  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Type an amount such as 12.50')).toBeVisible()
  await expectAccessible(page)
  await page.getByLabel('Price of 24 hours').fill('1 200,5 Br')
  await page.getByLabel('Reason').fill('Spring prices')
  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toContainText('The server can\'t be reached')
  await page.context().setOffline(false)
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(daily).toContainText('1,200.50 Br')
  await expectAccessible(page)

  await page.getByRole('tab', { name: 'Promo codes' }).click()
  await page.getByRole('button', { name: 'Add a promo code' }).click()
  await page.getByRole('textbox', { name: 'Code' }).fill('kupalle')
  await page.getByRole('textbox', { name: 'Bonus' }).fill('7')
  await page.getByRole('dialog').getByLabel('Ends').pressSequentially('0707')
  await page.keyboard.press('Enter')
  await expect(page.getByText('A part of this date is missing')).toBeVisible()
  await page.getByRole('dialog').getByLabel('Ends').fill('2099-07-07T00:00')
  const saving = page.waitForRequest((request) => request.method() === 'POST')
  await confirm(page, 'Save')
  expect((await saving).postDataJSON().endsAt).toBe('2099-07-06T21:00:00.000Z')
  await expect(page.getByRole('row', { name: /KUPALLE/ })).toHaveText(/7\.00.Br.*Running.*7 Jul 2099, 00:00/)
  expect(await (await newDriver()).call(bonusApi.redeem, { body: { code: 'Kupalle' } })).toMatchObject({ credited: 700 })
  await expectAccessible(page)

  await page.getByRole('tab', { name: 'Fix places' }).click()
  await page.getByRole('button', { name: 'Add a place' }).click()
  for (const [name, text] of [['In English', 'Circus'], ['In Russian', 'Цирк'], ['In Belarusian', 'Цырк']]) {
    await page.getByRole('textbox', { name }).fill(text)
  }
  await page.getByRole('group', { name: 'Map of the place' }).click()
  await confirm(page, 'Save')
  await expect(page.getByRole('row', { name: /Circus/ })).toBeVisible()
  expect((await api(fleetApi.places)).find(({ names }) => names.be === 'Цырк')?.lat).toBeCloseTo(53.9, 1)
  await expectAccessible(page)

  await page.getByRole('tab', { name: 'Insurance' }).click()
  await page.getByRole('button', { name: 'Edit' }).click()
  await page.getByLabel('In Russian').fill('Франшиза <b>500 Br</b>')
  await confirm(page, 'Save')
  expect((await api(helpApi.texts)).insurance.ru).toBe('Франшиза <b>500 Br</b>')

  await page.getByRole('button', { name: /Administrator/ }).click()
  await page.getByRole('menuitem', { name: 'Русский' }).click()
  await expect(page.getByRole('region', { name: 'Что покрывает страховка' })).toContainText('Франшиза <b>500 Br</b>')
  await expectAccessible(page)
})

test('a long list keeps its page across a reload, and starts over when it is sorted', async ({ openOffice, stack: { backend: { ctx } } }) => {
  const operator = await createTestOperator(ctx, 'fleet')
  await inTransaction(ctx, async (tx) => {
    for (let street = 1; street <= 52; street += 1) {
      await AuditService.record(tx, operator, { action: 'zone.add', reason: `Street ${street} is closed` })
    }
  })
  const page = await openOffice({ path: `audit?operatorId=${operator.id}&action=nonsense` })
  const reasons = page.getByText(/is closed/)
  await page.getByRole('button', { name: 'Next' }).click()
  await page.reload()
  await expect(reasons).toHaveText(['Street 2 is closed', 'Street 1 is closed'])
  await page.getByRole('button', { name: 'Previous' }).click()
  await expect(reasons).toHaveCount(50)

  await page.goBack()
  await expect(reasons).toHaveCount(2)
  await page.getByRole('columnheader', { name: 'When' }).click()
  await expect(reasons.last()).toHaveText('Street 50 is closed')
})
