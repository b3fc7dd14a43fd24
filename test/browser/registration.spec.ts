import { wallTime } from '@hvilina/format'
import { DAY_MS } from '@hvilina/rules'
import { BELARUS } from '@hvilina/types'
import { blankImage, newPhone, textedCode } from '../support/applicants'
import { expect, expectAccessible, test } from './harness'
import { addApplicant, addGuest } from './people'
import { button } from './ride/screens'

const daysAgo = (days: number, { backend }) => wallTime(backend.clock.now().getTime() - days * DAY_MS, BELARUS.timeZone).date

const pickDate = async (page, label: string, date: string) => {
  await button(page, new RegExp(`^${label}:`)).click()
  await page.getByRole('dialog').getByLabel(label).fill(date)
  await button(page, 'OK').click()
}

const takeSelfie = async (page) => {
  await button(page, 'Selfie: add a photo').click()
  await button(page, 'Take the photo').click()
}

test('a new number registers, is approved in the back office, links a card and books', async ({ openApp, openOffice, newCar, stack }) => {
  const [phone, car] = [newPhone(), await newCar()]
  const app = await openApp({ path: `/cars/${car.id}`, browser: { timezoneId: 'America/Los_Angeles' } })
  const send = button(app, 'Send for review')

  await test.step('Book leads a guest through sign-in to the form', async () => {
    await button(app, /^Book/).click()
    await app.getByRole('textbox', { name: 'Phone number' }).fill(phone)
    await button(app, 'Get code').click()
    const code = app.getByRole('textbox', { name: 'Code from the SMS' })
    await code.waitFor()
    await code.fill(textedCode(stack, phone))

    await app.getByRole('textbox', { name: 'Full name' }).fill('Алеся Навічок')
    await app.getByRole('textbox', { name: 'Licence number' }).fill('7ав 246-802')
    await pickDate(app, 'Licence issue date', daysAgo(400, stack))
    await button(app, 'Licence photo: add a photo').click()
    await takeSelfie(app)
    await expect(button(app, /photo sent/)).toHaveCount(2)
  })

  await test.step('acceptance check 1: a birth date 18 years ago blocks the form with an age message', async () => {
    await pickDate(app, 'Date of birth', daysAgo(Math.ceil(18 * 365.25), stack))
    await expect(app.getByRole('alert')).toHaveText('You must be 19 or older to drive with us.')
    await expect(send).toBeDisabled()
    await expectAccessible(app)
    await pickDate(app, 'Date of birth', '2001-01-09')
    await expect(send).toBeEnabled()
  })

  await test.step('acceptance check 2: a licence issued 300 days ago shows an experience error', async () => {
    await pickDate(app, 'Licence issue date', daysAgo(300, stack))
    await expect(app.getByRole('alert')).toHaveText('You need more than one year of driving experience.')
    await expect(send).toBeDisabled()
    await pickDate(app, 'Licence issue date', daysAgo(366, stack))
  })

  await test.step('Book leads an applicant to their status', async () => {
    await send.click()
    await button(app, 'Go to the cars').click()
    await button(app, /^Book/).click()
    await expect(app.getByRole('heading', { name: 'We are checking your documents' })).toBeVisible()
    await expectAccessible(app)
    await button(app, 'Go to the cars').click()
  })

  await test.step('an operator sees the documents and approves', async () => {
    const office = await openOffice({ role: 'support', path: 'applicants' })
    await button(office, /^Алеся Навічок/).click()
    await expect(office.getByRole('definition')).toContainText(['9 Jan 2001', '1 year of experience', '7АВ 246-802'])
    for (const name of ['Licence photo', 'Selfie']) {
      await expect(office.getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0)
    }
    await button(office, 'Approve').click()
  })

  await test.step('the approval arrives by push, and a tap opens it', async () => {
    await button(app, /^You are approved/).click()
    await expect(app.getByText('You have 10.00 Br in bonuses')).toBeVisible()
    await button(app, 'Back').click()
  })

  await test.step('acceptance check 3: Book leads an approved user with no card to Payment cards', async () => {
    await button(app, /^Book/).click()
    await expect(app.getByRole('heading', { name: 'Payment cards' })).toBeVisible()
  })

  await test.step('a linked card leads back to the chosen car', async () => {
    await button(app, 'Add a card').click()
    const form = app.getByTitle('Card form').contentFrame()
    await button(form, /4242/).click()
    await form.locator('button:not([type])').click()
    await button(app, /^Book/).click()
    await expect(button(app, /at the car/)).toBeVisible()
    const booked = stack.backend.ctx.db.selectFrom('rentals').innerJoin('users', 'users.id', 'userId').select(['carId', 'birthDate'])
    expect(await booked.where('phone', '=', phone).execute()).toEqual([{ carId: car.id, birthDate: '2001-01-09' }])
  })
})

test('a draft outlasts a file that is no photo, a failed upload and a restart, but not a sign-out', async ({ openApp, stack }) => {
  const page = await openApp({ driver: await addGuest(stack), samplePhotos: false, browser: { timezoneId: 'Pacific/Kiritimati' } })
  const openForm = async () => {
    await button(page, 'Menu').click()
    await button(page, /^Finish registration/).click()
  }
  const pickFile = async (buffer: Buffer) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Licence photo: add a photo').click()])
    await chooser.setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer })
  }

  await openForm()
  await page.getByRole('textbox', { name: 'Full name' }).fill('Vera Halfway')
  await pickDate(page, 'Date of birth', '1955-01-09')
  await pickFile(Buffer.from('no photo at all'))
  await expect(page.getByText(/not a photo/)).toBeVisible()

  await page.route('**/photos', (route) => route.abort(), { times: 1 })
  await pickFile(await blankImage(2400, 1800).jpeg().toBuffer())
  await button(page, 'Licence photo: send again').click()
  await button(page, /^Licence photo: photo sent/).waitFor()

  await page.reload()
  await openForm()
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Vera Halfway')
  await expect(button(page, 'Date of birth: 9 Jan 1955')).toBeVisible()
  await expect(button(page, /^Licence photo: photo sent/)).toBeVisible()

  for (const name of ['Back', /^Profile/, 'Sign out']) {
    await button(page, name).click()
  }
  await button(page.getByRole('dialog'), 'Sign out').click()
  await button(page, 'Menu').waitFor()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Vera|1955-01-09|data:image/)
})

test('an operator works the queue from the keyboard, and a rejected applicant applies again', async ({ openApp, openOffice, stack }) => {
  const first = await addApplicant(stack, 'Ihar Pieršy', '5KK 111222')
  await addApplicant(stack, 'Nina Druhaja', '5кк-111-222')
  const [office, colleague] = await Promise.all([1, 2].map(() => openOffice({ role: 'support', path: `applicants?id=${first.id}` })))
  await Promise.all([office, colleague].map((page) => button(page, 'Approve').waitFor()))
  await expect(office.getByRole('alert')).toContainText('This licence has been seen beforeAnother account: Nina Druhaja')
  await expectAccessible(office)

  await office.keyboard.press('j')
  await expect(office.getByRole('heading', { name: 'Nina Druhaja' })).toBeVisible()
  await office.keyboard.press('k')
  await expect(office.getByRole('heading', { name: 'Ihar Pieršy' })).toBeVisible()
  await office.keyboard.press('r')
  await office.getByRole('textbox', { name: 'Reason' }).pressSequentially('Just blurry')
  await button(office.getByRole('dialog'), 'Reject').press('Enter')
  await expect(office.getByRole('heading', { name: 'Nina Druhaja' })).toBeVisible()
  await office.keyboard.press('Control+Enter')
  await expect(office.getByText('Application approved')).toBeVisible()

  await button(colleague, 'Approve').click()
  await expect(colleague.getByText('Another operator has already decided this application.')).toBeVisible()
  await expect(button(colleague, 'Next applicant')).toBeVisible()

  const app = await openApp({ driver: first })
  await button(app, 'Menu').click()
  await button(app, /^Notifications/).click()
  await button(app, /not approved.*New$/).waitFor()
  await expectAccessible(app)
  await button(app, /Just blurry/).click()
  await button(app, 'Apply again').click()
  await expect(app.getByRole('textbox', { name: 'Licence number' })).toHaveValue('5KK 111222')
  await button(app, 'Licence photo: add a photo').click()
  await takeSelfie(app)
  await button(app, 'Send for review').click()
  await expect(app.getByRole('heading', { name: 'We are checking your documents' })).toBeVisible()
})
