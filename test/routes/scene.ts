import { randomInt } from 'node:crypto'
import { damageApi, disputeApi, officeSessionApi, officeZoneApi, operatorApi, pricingApi, rentalApi } from '@hvilina/types'
import { newApplicant, uploadPhoto } from '../support/applicants'
import { newOperator } from '../support/operators'
import { book, finishTrip, startTrip } from '../support/rides'
import { PLACES } from '../support/testCity'

/** What people type in the examples. It names a person, so it belongs in no log. */
export const reason = 'Alena Sokal asked for it'

export const inEachLanguage = (text) => ({ en: text, ru: text, be: text })

const serial = () => randomInt(10_000_000, 100_000_000)

const RATES = { driveRate: 90, parkRate: 30, extInsuranceRate: 15, freeWaitMin: 15 }
const PRICES = { dailyPrice: 23_700, passPrice: 14_700, passMinutes: 200, passDays: 30 }

export const drafts = {
  car: () => ({ reason, plate: `A${serial()}`, model: 'Kia Rio', class: 'economy', body: 'suv', telematicsId: `u${serial()}`, fullRangeKm: 600 }),
  invitee: () => ({ reason, name: 'Pavel Hrak', email: `pavel.${serial()}@hvilina.example`, role: 'fleet' }),
  place: () => ({ reason, ...PLACES.airport, names: inEachLanguage('Airport') }),
  promo: () => ({ reason, code: `P${serial()}`, amount: 500, startsAt: '2020-01-01T00:00:00Z', endsAt: null, maxUses: null }),
  tariff: () => ({ reason, class: 'premium', kind: 'pass', ...RATES, ...PRICES }),
  zone: () => ({
    reason,
    kind: 'no_parking',
    name: 'Square',
    polygon: { type: 'Polygon', coordinates: [[[27.6, 53.95], [27.61, 53.95], [27.61, 53.96], [27.6, 53.95]]] },
  }),
}

// So short that no booking of another scene runs out meanwhile.
const A_SECOND = { minutes: 1 / 60 }

const driversThings = (world, scene) => ({
  car: () => world.newCar({ fuelPinSealed: world.ctx.vault.seal('4821') }),
  photo: async () => ({ id: await uploadPhoto(await scene.user()) }),
  booking: async () => book(world, { driver: await scene.user() }),
  trip: async () => startTrip(world, { driver: await scene.user(), car: await scene.car() }),
  finished: async () => finishTrip(world, { driver: await scene.user(), ...A_SECOND }),
  charge: async () => ({ id: (await scene.finished()).rental.payment.chargeId }),
  typedCard: async () => world.backend.provider.book.addCard((await scene.user()).id, 'ok', { expMonth: 12, expYear: 2099 }),
  dispute: async () => {
    const { driver, params } = await scene.finished()
    return driver.ok(disputeApi.open, { params, body: { text: reason } })
  },
  applicant: () => newApplicant(world),
  debtor: async () => (await finishTrip(world, { driver: await world.newDriver({ card: 'declined' }), ...A_SECOND })).driver,
})

const reportedThings = (world, scene) => {
  const report = async () => {
    const { driver, params } = await book(world, { driver: await scene.user() })
    return driver.ok(rentalApi.reportProblem, { params, body: { kind: 'damaged', note: reason, photoId: await uploadPhoto(driver) } })
  }
  const rowOf = (table) => async () =>
    world.db.selectFrom(table).selectAll().where('rentalId', '=', (await scene.problem()).id).executeTakeFirstOrThrow()

  return {
    problem: report,
    problemUnderReview: () => report().then(report).then(report),
    alert: rowOf('alerts'),
    damage: rowOf('damage'),
    damagePhoto: async () => {
      const { problem } = await world.db.selectFrom('rentals').selectAll().where('id', '=', (await scene.problem()).id).executeTakeFirstOrThrow()
      return { id: problem.photoId }
    },
  }
}

const officeThings = (world, scene) => {
  const asAdmin = async (endpoint, input) => (await scene.operator()).ok(endpoint, input)
  const find = (table, where) => world.db.selectFrom(table).selectAll().where(...where).executeTakeFirst()
  const premiumPass = () => find('tariffs', [(is) => is.and({ class: 'premium', kind: 'pass' }).and('retiredAt', 'is', null)])

  return {
    operator: () => newOperator(world),
    tariffDraft: async () => ({ ...drafts.tariff(), replaces: (await premiumPass())?.id ?? null }),
    tariff: async () => asAdmin(pricingApi.setTariff, { body: await scene.tariffDraft() }).then(premiumPass),
    place: () => asAdmin(pricingApi.addPlace, { body: drafts.place() }).then(() => find('places', ['lat', '=', PLACES.airport.lat])),
    promo: async () => {
      const body = drafts.promo()
      await asAdmin(pricingApi.addPromo, { body })
      return find('promoCodes', ['code', '=', body.code])
    },
    zone: () => asAdmin(officeZoneApi.add, { body: drafts.zone() }),
    knownDamage: async () => {
      const { id } = await scene.damage()
      await asAdmin(damageApi.accept, { params: { id }, body: { note: 'A dent' } })
      return { id }
    },
    invitation: async () => {
      const [, token] = (await asAdmin(operatorApi.invite, { body: drafts.invitee() })).path.split('#')
      return { token, ...await world.guest.ok(officeSessionApi.invitation, { body: { token } }) }
    },
  }
}

/** Real things for one request to act on, around one user. Each is made through the API when it is first asked for. */
export const createScene = (world, newUser = () => world.newDriver()) => {
  const scene = { world }
  const makers = { user: newUser, ...driversThings(world, scene), ...reportedThings(world, scene), ...officeThings(world, scene) }
  for (const [name, make] of Object.entries(makers)) {
    let made
    scene[name] = () => made ??= make()
  }
  return scene
}
