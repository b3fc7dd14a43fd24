import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { accountApi, applicantApi, bonusApi, disputeApi, driverApi, officeDisputeApi, pricingApi, rentalApi } from '@hvilina/types'
import { linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { approve, decisionOn, newApplicant, signIn, textedCode, uploadPhoto } from '@hvilina/test/support/applicants'
import { dumpDatabase } from '@hvilina/test/support/dumpDatabase'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'

const store = { down: false, beforePut: null }
const world = useWorld({
  adapt: ({ photos, ...adapters }) => ({
    ...adapters,
    photos: {
      ...photos,
      put: (...photo) => Promise.resolve(store.beforePut?.()).then(() => photos.put(...photo)),
      remove: (id) => (store.down ? Promise.reject(new Error('The store is down')) : photos.remove(id)),
    },
  }),
})

let admin
beforeAll(async () => {
  admin = await newOperator(world)
})

const storedPhotos = async () => (await readdir(world.photoFolder, { recursive: true })).filter((name) => name.endsWith('.jpg'))

const foundInDatabase = async (texts) => {
  const dump = await dumpDatabase(world.db)
  return texts.filter((text) => dump.includes(text))
}

const comeBack = (driver) => newApplicant(world, { licenceNumber: driver.application.licenceNumber.toLowerCase() })

test('after deletion no table and no photo store holds anything of the person, and their receipts stay', async () => {
  const name = 'Zmitrok'
  const driver = await newApplicant(world, { fullName: `${name} Biadula`, birthDate: '1986-04-23', licenceNumber: '9XY 770011' })
  await admin.ok(applicantApi.approve, await decisionOn(admin, driver, `${name} looks like his photo`))
  await signIn(world, driver.phone, `${name}'s phone`)
  await linkTestCard(world.backend, driver.id, 'ok')
  const { params, ...ride } = await book(world, { driver })
  await ride.inspect({ noNewDamage: false, damageNote: `${name} saw a dent`, damagePhotoId: await uploadPhoto(driver) })
  await ride.command('unlock')
  await world.advance({ minutes: 10 })
  await ride.end()
  await driver.ok(rentalApi.rate, { params, body: { stars: 4, comment: `Regards, ${name}` } })
  const dispute = await driver.ok(disputeApi.open, { params, body: { text: `Call ${name} on ${driver.phone}` } })
  const resolution = { answer: `Sorry, ${name}`, seenTotal: 300, repricing: { by: 'amount', newTotal: 200 } }
  await admin.ok(officeDisputeApi.resolve, { params: dispute, body: resolution })
  await admin.ok(driverApi.credit, { params: { id: driver.id }, body: { amount: 100, requestId: randomUUID(), reason: `For ${name}` } })

  const personal = [name, driver.phone.slice(4), '1986-04-23', driver.id, driver.application.selfiePhotoId]
  expect([await foundInDatabase(personal), (await storedPhotos()).length]).toEqual([personal, 3])

  await driver.ok(accountApi.remove)
  await world.backend.settle()

  expect([await foundInDatabase([...personal, '9XY 770011']), await storedPhotos()]).toEqual([[], []])
  expect(await world.db.selectFrom('trackPoints').selectAll().execute()).toEqual([])
  expect(await world.db.selectFrom('receipts').select('amount').orderBy('number').execute()).toEqual([{ amount: 300 }, { amount: 100 }])
  expect(await driver.refusal(accountApi.me)).toBe('401 not_signed_in')
  expect(await (await signIn(world, driver.phone)).ok(accountApi.me)).toMatchObject({ status: 'guest', bonusBalance: 0 })
})

test('a photo store that is down at that moment is cleaned once it is back', async () => {
  const applicant = await newApplicant(world)
  store.down = true
  await applicant.ok(accountApi.remove)
  await world.backend.settle()
  store.down = false
  expect(world.logged.splice(0)).toContainEqual(expect.objectContaining({ level: 'error' }))

  await world.backend.catchUp()
  expect(await storedPhotos()).toEqual([])
})

test('a photo that is on its way at that moment does not stay behind', async () => {
  const user = await signIn(world)
  store.beforePut = () => user.ok(accountApi.remove).then(world.backend.settle)
  await expect(uploadPhoto(user).finally(() => (store.beforePut = null))).rejects.toThrow('not_signed_in')
  expect(await storedPhotos()).toEqual([])
})

test('the database never holds a readable licence number, session token or sign-in code', async () => {
  const { phone, token } = await newApplicant(world, { licenceNumber: 'QWE 4455667' })
  await world.guest.ok(accountApi.requestCode, { body: { phone } })
  expect(await foundInDatabase([phone, '4455667', token, `"${textedCode(world, phone)}"`])).toEqual([phone])
})

test('deletion is refused during a rental, and with a debt, whose amount it names', async () => {
  expect(await (await book(world)).driver.refusal(accountApi.remove)).toBe('409 rental_active')

  const { driver } = await finishTrip(world, { driver: await world.newDriver({ card: 'declined' }), minutes: 5 })
  expect((await driver.call(accountApi.remove)).body).toMatchObject({ code: 'debt_open', details: { amount: 150 } })
  expect(await driver.ok(accountApi.me)).toMatchObject({ debt: 150, hasCard: true })
})

test('whoever comes back gets no second welcome, and cannot use a promo code again', async () => {
  const promo = { code: 'HELLO', amount: 200, startsAt: '2020-01-01T00:00:00Z', endsAt: null, maxUses: null, reason: 'Launch' }
  await admin.ok(pricingApi.addPromo, { body: promo })
  const first = await approve(admin, await newApplicant(world))
  await first.ok(bonusApi.redeem, { body: { code: 'HELLO' } })
  await first.ok(accountApi.remove)

  const again = await comeBack(first)
  const { application } = await admin.ok(driverApi.file, { params: { id: again.id } })
  expect(application.licenceHistory).toEqual({ accounts: [], deletedAccount: true, blocked: false })
  await approve(admin, again)
  expect(await again.refusal(bonusApi.redeem, { body: { code: 'HELLO' } })).toBe('409 promo_used')
  expect(await again.ok(accountApi.me)).toMatchObject({ status: 'approved', bonusBalance: 0 })
})

test('a block comes back with the licence, until an operator lifts it', async () => {
  const banned = await approve(admin, await newApplicant(world))
  const early = await comeBack(banned)
  await admin.ok(driverApi.block, { params: { id: banned.id }, body: { reason: 'Drove drunk' } })
  await banned.ok(accountApi.remove)
  expect(await admin.refusal(applicantApi.approve, await decisionOn(admin, early))).toBe('409 licence_blocked')

  const again = await comeBack(banned)
  expect(await again.ok(accountApi.me)).toMatchObject({ status: 'blocked' })
  expect(await again.refusal(accountApi.apply, { body: again.application })).toBe('403 user_blocked')

  await admin.ok(driverApi.unblock, { params: { id: again.id }, body: { reason: 'Cleared in court' } })
  await approve(admin, again)
  expect(await again.ok(accountApi.me)).toMatchObject({ status: 'approved' })
})
