import { randomUUID } from 'node:crypto'
import { accountApi, applicantApi, driverApi, noticeApi, officePhotoApi, photoApi, rentalApi } from '@hvilina/types'
import { approve, decisionOn, fillApplication, newApplicant, newPhone, signIn, textedCode, uploadPhoto } from '@hvilina/test/support/applicants'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'

const world = useWorld()

let support
beforeAll(async () => {
  // Half past midnight on 9 January in Minsk, and still the 8th in UTC.
  world.backend.clock.advance(Date.parse('2047-01-08T21:30:00Z') - world.ctx.clock.now().getTime())
  support = await newOperator(world, 'support')
})

const fileOf = ({ id }) => support.ok(driverApi.file, { params: { id } })
const because = ({ id }, reason = 'Drove on the pavement') => ({ params: { id }, body: { reason } })

describe('an application', () => {
  test('is judged on today\'s date in the capital, and stored as it was meant', async () => {
    const details = { fullName: ' Алена   Сокал ', birthDate: '2028-01-09', licenceNumber: '7ав  12-34-56', licenceIssued: '2046-01-08' }
    const applicant = await newApplicant(world, details)
    expect(await applicant.ok(accountApi.me))
      .toMatchObject({ ...details, status: 'pending', fullName: 'Алена Сокал', licenceNumber: '7АВ 12-34-56' })
    expect((await fileOf(applicant)).application).toMatchObject({ ageYears: 19, experienceMonths: 12 })
  })

  test('that breaks a rule is refused with its cause, and changes nothing', async () => {
    const user = await signIn(world)
    const sound = await fillApplication(user)
    const send = (fields) => user.call(accountApi.apply, { body: { ...sound, ...fields } }).then(({ body }) => body)

    expect(await send({ birthDate: '2028-01-10' })).toMatchObject({ code: 'too_young', message: 'You must be 19 or older to drive with us.' })
    expect(await send({ licenceIssued: '2046-01-09' })).toMatchObject({ code: 'too_little_experience' })
    expect(await send({ licenceNumber: 'AB-123' })).toMatchObject({ code: 'bad_licence_number' })
    expect(await send({ birthDate: '1994-02-30' })).toMatchObject({ code: 'invalid_input' })
    expect(await send({ selfiePhotoId: sound.licencePhotoId })).toMatchObject({ code: 'bad_photos' })
    expect(await send({ selfiePhotoId: await uploadPhoto(await signIn(world)) })).toMatchObject({ code: 'bad_photos' })
    expect(await user.ok(accountApi.me)).toMatchObject({ status: 'guest', fullName: null })
    expect([await send({}), await send({})]).toMatchObject([{ status: 'pending' }, { status: 'pending' }])
  })

  test('waits in a queue, oldest first, and keeps its place when corrected', async () => {
    const first = await newApplicant(world)
    world.backend.clock.advance(1000)
    const second = await newApplicant(world)
    world.backend.clock.advance(1000)
    await first.ok(accountApi.apply, { body: { ...first.application, fullName: 'Alena Sokal-Kot' } })

    const ids = (await support.ok(applicantApi.list)).items.map(({ id }) => id)
    expect(ids.filter((id) => [first.id, second.id].includes(id))).toEqual([first.id, second.id])
    expect(await support.ok(applicantApi.count)).toEqual({ count: ids.length })
  })

  test('has documents that the fleet role cannot see, unlike an inspection\'s photos', async () => {
    const fleet = await newOperator(world, 'fleet')
    const ride = await book(world)
    const [damagePhotoId, unsentId] = [await uploadPhoto(ride.driver), await uploadPhoto(ride.driver)]
    await ride.inspect({ noNewDamage: false, damageNote: 'A dent', damagePhotoId })
    const ids = [(await newApplicant(world)).application.selfiePhotoId, damagePhotoId, unsentId]
    const statusesFor = (client) =>
      Promise.all(ids.map(async (id) => (await client.call(officePhotoApi.download, { params: { id } })).status))

    expect(await statusesFor(support)).toEqual([200, 200, 404])
    expect(await statusesFor(fleet)).toEqual([403, 200, 404])
    expect(await statusesFor(ride.driver)).toEqual([401, 401, 401])
  })
})

describe('a decision', () => {
  test('to approve gives the welcome credit and a notice, and goes on record', async () => {
    const applicant = await approve(support, await newApplicant(world))
    expect(await applicant.ok(accountApi.me)).toMatchObject({ status: 'approved', bonusBalance: 1000 })
    expect(await applicant.ok(noticeApi.poll)).toMatchObject([{ kind: 'approved' }])
    expect((await support.deeds()).at(-1)).toMatchObject({ action: 'applicant.approve', subjectId: applicant.id })
  })

  test('to reject names its reason, and the applicant may try again', async () => {
    const applicant = await newApplicant(world)
    await support.ok(applicantApi.reject, await decisionOn(support, applicant, 'Glare hides the %{amount} <b>'))
    expect(await applicant.ok(accountApi.me)).toMatchObject({ status: 'rejected', rejectReason: 'Glare hides the %{amount} <b>' })
    expect(await applicant.ok(noticeApi.poll)).toMatchObject([{ kind: 'rejected', body: expect.stringContaining('the %{amount} <b>') }])

    const body = { ...applicant.application, licencePhotoId: await uploadPhoto(applicant) }
    expect(await applicant.ok(accountApi.apply, { body })).toMatchObject({ status: 'pending', rejectReason: null })
    expect((await fileOf(applicant)).application.photoIds).toEqual({ licence: body.licencePhotoId, selfie: body.selfiePhotoId })
  })

  test('is made once: the second operator is told so', async () => {
    const colleague = await newOperator(world, 'support')
    const applicant = await newApplicant(world)
    const decision = await decisionOn(support, applicant)
    const answers = await Promise.all([support.refusal(applicantApi.approve, decision), colleague.refusal(applicantApi.reject, decision)])
    expect(answers.sort()).toEqual(['204 undefined', '409 already_decided'])
    expect(await applicant.ok(noticeApi.poll)).toHaveLength(1)
  })

  test('never covers details that the operator has not seen', async () => {
    const applicant = await newApplicant(world)
    const decision = await decisionOn(support, applicant)
    await applicant.ok(accountApi.apply, { body: { ...applicant.application, fullName: 'Someone Else' } })
    expect(await support.refusal(applicantApi.approve, decision)).toBe('409 application_changed')
  })

  test('is needed again only after a change of details, with no second welcome', async () => {
    const driver = await approve(support, await newApplicant(world))
    expect(await driver.refusal(accountApi.setPreferences, { body: { fullName: 'Someone Else' } })).toBe('400 invalid_input')
    expect(await driver.ok(accountApi.apply, { body: driver.application })).toMatchObject({ status: 'approved' })

    await driver.ok(accountApi.apply, { body: await fillApplication(driver) })
    await expect(book(world, { driver })).rejects.toThrow('not_approved')
    await approve(support, driver)
    expect(await driver.ok(accountApi.me)).toMatchObject({ status: 'approved', bonusBalance: 1000 })
  })

  test('approves one account for a licence, however it is spelt and even at the same moment', async () => {
    const twins = [await newApplicant(world, { licenceNumber: '7KM 555123' }), await newApplicant(world, { licenceNumber: '7км-555-123' })]
    expect((await fileOf(twins[1])).application.licenceHistory.accounts).toMatchObject([{ id: twins[0].id }])
    const answers = await Promise.all(twins.map(async (twin) => support.refusal(applicantApi.approve, await decisionOn(support, twin))))
    expect(answers.sort()).toEqual(['204 undefined', '409 licence_taken'])
  })

  test('does not free a licence that its holder has swapped for another', async () => {
    const holder = await approve(support, await newApplicant(world))
    await holder.ok(accountApi.apply, { body: await fillApplication(holder) })
    const second = await newApplicant(world, { licenceNumber: holder.application.licenceNumber })
    expect(await support.refusal(applicantApi.approve, await decisionOn(support, second))).toBe('409 licence_taken')
  })
})

describe('a block', () => {
  test('holds at once, cancels a booking free, and can be lifted', async () => {
    const { driver, car, read } = await book(world)
    world.backend.clock.advance(18 * 60_000)
    await support.ok(driverApi.block, because(driver))

    expect(await read()).toMatchObject({ state: 'cancelled', costTotal: 0 })
    expect((await driver.call(rentalApi.book, { body: { carId: car.id, tariffId: 'economy-minute' } })).ok).toBe(false)
    expect(await driver.refusal(photoApi.upload)).toBe('403 user_blocked')
    const { phone } = driver
    await world.guest.ok(accountApi.requestCode, { body: { phone } })
    expect(await world.guest.refusal(accountApi.verifyCode, { body: { phone, code: textedCode(world, phone) } })).toBe('403 user_blocked')
    expect(await support.refusal(driverApi.block, because(driver))).toBe('409 already_blocked')
    expect((await fileOf(driver)).block).toMatchObject({ reason: 'Drove on the pavement' })

    await support.ok(driverApi.unblock, because(driver, 'A mistake'))
    expect(await fileOf(driver)).toMatchObject({ status: 'approved', block: null })
    expect(await support.refusal(driverApi.unblock, because(driver))).toBe('409 not_blocked')
  })

  test('lets a driver on a trip lock, unlock, end and pay', async () => {
    const ride = await startTrip(world)
    await support.ok(driverApi.block, because(ride.driver))
    expect([await ride.command('lock'), await ride.command('unlock')]).toMatchObject([{ ok: true }, { ok: true }])
    world.backend.clock.advance(60_000)
    expect(await ride.end()).toMatchObject({ state: 'finished', costTotal: 30, chargeStatus: 'paid' })
  })

  test('of someone who gave another\'s licence spares its holder', async () => {
    const holder = await approve(support, await newApplicant(world))
    await support.ok(driverApi.block, because(await newApplicant(world, { licenceNumber: holder.application.licenceNumber })))
    expect(await holder.ok(accountApi.apply, { body: { ...holder.application, fullName: 'Alena Kot' } })).toMatchObject({ status: 'pending' })
  })
})

describe('a change of number', () => {
  const moveTo = ({ id }, phone) => ({ params: { id }, body: { phone, reason: 'Lost the SIM card' } })

  test('gives the driver their account on the new number, ends its sessions and texts the old number', async () => {
    const driver = await world.newDriver({ bonusBalance: 700 })
    await driver.ok(accountApi.setPreferences, { body: { notifications: { sms: false } } })
    const guest = await signIn(world)
    await support.ok(driverApi.changePhone, moveTo(driver, `8 0${guest.phone.slice(4)}`))
    await world.backend.settle()

    expect(await driver.refusal(accountApi.me)).toBe('401 not_signed_in')
    expect(await guest.refusal(accountApi.me)).toBe('401 not_signed_in')
    expect(world.backend.sms.read(driver.phone)).toMatchObject([{ text: expect.stringContaining('moved your account to another number') }])
    expect(await (await signIn(world, guest.phone)).ok(accountApi.me))
      .toMatchObject({ id: driver.id, phone: guest.phone, status: 'approved', bonusBalance: 700, hasCard: true })
    expect(await (await signIn(world, driver.phone)).ok(accountApi.me)).toMatchObject({ status: 'guest', hasCard: false })
    expect((await support.deeds()).at(-1)).toMatchObject({ action: 'driver.change_phone', reason: 'Lost the SIM card' })
  })

  test('is refused for a number that is not free, and during a rental', async () => {
    const driver = await world.newDriver()
    const guestWithBonuses = await signIn(world)
    await support.ok(driverApi.credit, { params: guestWithBonuses, body: { amount: 1, reason: 'A gift', requestId: randomUUID() } })
    for (const holder of [await world.newDriver(), await newApplicant(world), guestWithBonuses]) {
      expect(await support.refusal(driverApi.changePhone, moveTo(driver, holder.phone))).toBe('409 phone_taken')
      expect(await holder.ok(accountApi.me)).toMatchObject({ phone: holder.phone })
    }
    expect(await support.refusal(driverApi.changePhone, moveTo(driver, driver.phone))).toBe('409 phone_unchanged')
    expect(await support.refusal(driverApi.changePhone, moveTo(driver, '12345'))).toBe('400 bad_phone')
    const { cancel } = await book(world, { driver })
    expect(await support.refusal(driverApi.changePhone, moveTo(driver, newPhone()))).toBe('409 driver_renting')
    expect(await cancel()).toMatchObject({ state: 'cancelled' })
  })

  test('goes to one of two accounts that are given the same number at once', async () => {
    const [phone, drivers] = [newPhone(), [await world.newDriver(), await world.newDriver()]]
    const answers = await Promise.all(drivers.map((driver) => support.refusal(driverApi.changePhone, moveTo(driver, phone))))
    expect(answers.sort()).toEqual(['204 undefined', '409 phone_taken'])
  })
})

describe('support', () => {
  test('finds a debtor, and writes the debt off', async () => {
    const driver = await world.newDriver({ card: 'declined', fullName: 'Янка Даўжнік' })
    await finishTrip(world, { driver, minutes: 2 })
    for (const query of [{ debt: 'open' }, { search: 'даўж', status: 'approved', sort: 'fullName' }, { search: `8 0${driver.phone.slice(4)}` }]) {
      expect((await support.ok(driverApi.list, { query })).items).toMatchObject([{ id: driver.id, debt: 60 }])
    }

    await support.ok(driverApi.writeOff, because(driver))
    expect(await fileOf(driver)).toMatchObject({ debt: 0, tripCount: 1, cards: [{ isDefault: true }] })
    expect((await support.deeds()).at(-1)).toMatchObject({ action: 'driver.write_off', details: { amount: 60 } })
  })

  test('gives a goodwill credit once, however often the form is sent', async () => {
    const { id } = await world.newDriver()
    const input = { params: { id }, body: { amount: 500, reason: 'A dirty car', requestId: randomUUID() } }
    await Promise.all([support.ok(driverApi.credit, input), support.ok(driverApi.credit, input)])
    expect(await support.ok(driverApi.bonuses, { params: { id } })).toMatchObject({ balance: 500, items: [{ reason: 'goodwill' }] })
    expect((await support.deeds()).filter(({ subjectId }) => subjectId === id)).toMatchObject([{ action: 'driver.credit' }])
  })
})
