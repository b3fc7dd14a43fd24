import { TEST_DRIVERS } from '@hvilina/dev/testLogins'
import { expect, expectAccessible, MONITOR, test } from './harness'

test('a newcomer takes a whole ride with the controls beside the phone', async ({ openApp }) => {
  const page = await openApp({ browser: { viewport: MONITOR } })
  const [phone, panel] = [page.getByTestId('phone'), page.getByRole('complementary', { name: 'Dev console' })]
  const tap = (name) => phone.getByRole('button', { name, exact: true }).click()

  await test.step('sign in with the code from the inbox, and book', async () => {
    await tap(/^Nearest car/)
    await tap(/^Book/)
    await phone.getByRole('textbox', { name: 'Phone number' }).fill(TEST_DRIVERS[0].phone)
    await tap('Get code')
    const code = await panel.getByRole('blockquote').filter({ hasText: '100 00 01' }).first().getByRole('button').innerText()
    await phone.getByRole('textbox', { name: 'Code from the SMS' }).fill(code)
    await tap(/^Book/)
  })

  await test.step('walk to the car, inspect it and unlock it', async () => {
    await expect(phone.getByRole('button', { name: /at the car/ })).toBeDisabled()
    await panel.getByRole('button', { name: 'Walk to the car' }).click()
    await tap(/at the car/)
    for (const side of ['Front', 'Rear', 'Left', 'Right']) {
      await tap(`${side}: add a photo`)
      await tap('Take the photo')
    }
    await phone.getByRole('checkbox', { name: 'No new damage' }).click()
    await tap('Send inspection')
    await tap('Unlock')
    await expect(panel.getByText('Unlocked')).toBeVisible()
  })

  await test.step('drive across town, pause and end', async () => {
    await panel.getByRole('button', { name: 'Across town' }).click()
    await expect(panel.getByText('Moving')).toBeVisible()
    await expect(panel.getByText('Standing')).toBeVisible()
    await tap('Pause')
    await expect(panel.getByText('Locked', { exact: true })).toBeVisible()
    await tap('End trip')
  })

  await expect(phone.getByRole('heading', { name: 'Trip ended' })).toBeVisible()
  await expect(phone.getByText(/^Paid/)).toBeVisible()
  await tap('Done')

  await test.step('take the permission and the signal away', async () => {
    await panel.getByRole('radiogroup', { name: 'Location' }).getByLabel('Denied').click()
    await expect(phone.getByRole('button', { name: /settings/i })).toBeVisible()
    await panel.getByLabel('Offline').click()
    await expect(phone.getByText('Offline', { exact: true })).toBeVisible()
  })
})

test('the console\'s own page works any car, found by its plate', async ({ newPage, stack, newCar }) => {
  const car = await newCar()
  const page = await newPage({ scheme: 'dark' })
  await page.goto(stack.consoleUrl)

  await page.getByRole('searchbox', { name: 'Plate' }).fill(car.plate.toLowerCase())
  await expect(page.getByRole('combobox', { name: 'Car' })).toHaveValue(car.id)
  await page.getByRole('radiogroup', { name: 'Doors' }).getByLabel('Open').click()

  await expect.poll(() => stack.fleet.car(car.id).status.doorsClosed).toBe(false)
  await expectAccessible(page)
})
