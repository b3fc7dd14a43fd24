import { bonusApi, firstRunApi, fleetApi, helpApi, pricingApi } from '@hvilina/types'
import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'

const world = useWorld()
const reason = 'Spring prices'

let admin
beforeAll(async () => {
  admin = await newOperator(world)
})

describe('a tariff', () => {
  const current = async (carClass, kind) =>
    (await world.guest.ok(fleetApi.tariffs)).find((row) => row.class === carClass && row.kind === kind)
  const changed = (tariff, changes) => ({ body: { ...tariff, replaces: tariff.id, reason, ...changes } })

  test('changes for the next trip, and not for the one that is running', async () => {
    const running = await startTrip(world)
    await admin.ok(pricingApi.setTariff, changed(await current('economy', 'minute'), { driveRate: 45 }))
    const next = await finishTrip(world, { minutes: 10, tariffId: (await current('economy', 'minute')).id })
    expect([(await running.end()).costTotal, next.rental.costTotal]).toEqual([300, 450])
    expect((await admin.deeds()).at(-1)).toMatchObject({ reason, details: { carClass: 'economy', tariffKind: 'minute', amount: 45 } })
  })

  test('that two operators change at once takes one change, and the other is told', async () => {
    const pass = await current('comfort', 'pass')
    const prices = [7000, 8000]
    const answers = await Promise.all(prices.map((passPrice) => admin.call(pricingApi.setTariff, changed(pass, { passPrice }))))
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409])
    expect((await current('comfort', 'pass')).passPrice).toBe(prices[answers.findIndex(({ ok }) => ok)])
    expect(await admin.refusal(pricingApi.setTariff, changed(pass, { replaces: null }))).toBe('409 tariff_edited_meanwhile')
  })

  test.each([{ dailyPrice: null }, { driveRate: 0 }, { parkRate: 10.5 }])('with %j is refused, and the old one stays', async (fault) => {
    const daily = await current('economy', 'daily')
    expect(await admin.refusal(pricingApi.setTariff, changed(daily, fault))).toBe('400 invalid_input')
    expect(await current('economy', 'daily')).toEqual(daily)
  })

  test('is asked for by the first-run guide while a class has cars and no price', async () => {
    await world.newCar({ class: 'premium' })
    const premium = (await world.guest.ok(fleetApi.tariffs)).filter((tariff) => tariff.class === 'premium')
    await Promise.all(premium.map((params) => admin.ok(pricingApi.withdrawTariff, { params, body: { reason } })))
    expect(await admin.ok(firstRunApi.read)).toEqual({ zones: true, tariffs: false, cars: true })
    await admin.ok(pricingApi.setTariff, changed(premium[0], { replaces: null }))
    expect((await admin.ok(firstRunApi.read)).tariffs).toBe(true)
  })
})

test('a Fix place stands only where a trip can end, and shows in the app at once', async () => {
  const body = { names: { en: 'Airport', ru: 'Аэропорт', be: 'Аэрапорт' }, ...PLACES.airport, reason }
  expect(await admin.refusal(pricingApi.addPlace, { body: { ...body, ...PLACES.noParking } })).toBe('409 place_outside_zone')
  await admin.ok(pricingApi.addPlace, { body })
  const [params] = await world.guest.ok(fleetApi.places)
  await admin.ok(pricingApi.editPlace, { params, body: { ...body, ...PLACES.centre } })
  expect(await world.guest.ok(fleetApi.places)).toEqual([{ id: params.id, names: body.names, ...PLACES.centre }])
  await admin.ok(pricingApi.removePlace, { params, body: { reason } })
  expect(await world.guest.ok(fleetApi.places)).toEqual([])
})

test('a promo code gives its bonus until it is ended, and has no look-alike', async () => {
  const now = world.ctx.clock.now().toISOString()
  const body = { code: ' vesna-26', amount: 500, startsAt: '2026-01-01T00:00:00Z', endsAt: null, maxUses: 10, reason }
  await admin.ok(pricingApi.addPromo, { body })
  expect(await admin.refusal(pricingApi.addPromo, { body: { ...body, code: 'VЕSNА26' } })).toBe('409 promo_code_taken')
  expect(await (await world.newDriver()).ok(bonusApi.redeem, { body: { code: 'Vesna 26' } })).toMatchObject({ credited: 500 })

  const listed = async () => (await admin.ok(pricingApi.promos, { query: { code: 'sna 2' } })).items[0]
  const params = await listed()
  expect(params).toMatchObject({ code: 'VESNA-26', useCount: 1, status: 'running' })
  expect(await admin.refusal(pricingApi.editPromo, { params, body: { ...body, endsAt: body.startsAt } })).toBe('400 promo_ends_too_soon')
  await admin.ok(pricingApi.editPromo, { params, body: { ...body, endsAt: now } })
  expect(await listed()).toMatchObject({ useCount: 1, status: 'ended' })
  expect((await (await world.newDriver()).call(bonusApi.redeem, { body })).ok).toBe(false)
})

test('the insurance text reaches the app as it was written', async () => {
  expect(await world.guest.ok(helpApi.texts)).toEqual({ insurance: { en: '', ru: '', be: '' } })
  const texts = { en: 'Excess: <b>500</b> %{amount}\nTheft', ru: 'я'.repeat(5000), be: 'ў'.repeat(5000) }
  await admin.ok(pricingApi.setInsurance, { body: { texts, reason } })
  expect(await world.guest.ok(helpApi.texts)).toEqual({ insurance: texts })
})
