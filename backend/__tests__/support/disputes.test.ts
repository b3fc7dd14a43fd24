import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip, startTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'
import { accountApi, correctionApi, disputeApi, noticeApi, officeDisputeApi, officeRentalApi } from '@hvilina/types'

const world = useWorld()
const text = 'Я завершил поездку раньше <b>%{answer}</b>'
let support

beforeAll(async () => {
  support = await newOperator(world, 'support')
})

const open = ({ driver, params }, fields = {}) => driver.ok(disputeApi.open, { params, body: { text, ...fields } })
const disputesOf = ({ driver, params }) => driver.ok(disputeApi.list, { params })
const queue = async ({ driver }, status) => (await support.ok(officeDisputeApi.list, { query: { status, driver: driver.phone } })).items
const countOpen = async () => (await support.ok(officeDisputeApi.count)).count
const resolution = ({ id }, repricing, seenTotal = 600) => ({ params: { id }, body: { answer: 'We checked it', repricing, seenTotal } })

test('a dispute waits in the queue, and its answer reaches the driver with the credit note', async () => {
  const ride = await finishTrip(world)
  const dispute = await open(ride)
  expect(await queue(ride)).toMatchObject([{ id: dispute.id, about: 'trip', text, billed: 600 }])
  expect(await countOpen()).toBe(1)

  await support.ok(officeDisputeApi.resolve, resolution(dispute, { by: 'amount', newTotal: 450 }))
  expect(await disputesOf(ride)).toMatchObject([{ text, answer: 'We checked it', creditNote: { amount: 150, toCard: 150 } }])
  expect((await ride.driver.ok(noticeApi.poll)).at(-1)).toMatchObject({ kind: 'dispute_answered', rentalId: ride.id, body: 'We checked it' })
  expect(await queue(ride, 'resolved')).toMatchObject([{ id: dispute.id, credited: 150 }])
  expect(await countOpen()).toBe(0)
})

test('of two operators who answer at once the second is told, and the driver may write again', async () => {
  const ride = await finishTrip(world)
  const order = resolution(await open(ride), { by: 'none' })

  const answers = await Promise.all([support, await newOperator(world)].map((operator) => operator.call(officeDisputeApi.resolve, order)))
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['dispute_resolved', undefined])
  await open(ride)
  expect(await disputesOf(ride)).toMatchObject([{ answer: null }, { answer: 'We checked it', creditNote: null }])
})

test('a correction that is refused leaves the dispute open, and one made ahead of the answer shows with it', async () => {
  const ride = await finishTrip(world)
  const dispute = await open(ride)
  const repricing = { by: 'amount', newTotal: 500 }
  await support.ok(correctionApi.correct, { params: { id: dispute.chargeId }, body: { repricing, seenTotal: 600, reason: 'Goodwill' } })

  expect(await support.refusal(officeDisputeApi.resolve, resolution(dispute, repricing))).toBe('409 charge_changed')
  expect(await disputesOf(ride)).toMatchObject([{ answer: null }])
  await support.ok(officeDisputeApi.resolve, resolution(dispute, { by: 'none' }))
  expect(await disputesOf(ride)).toMatchObject([{ creditNote: { amount: 100 } }])
})

test('a fine is disputed apart from its trip, and only the fine goes back', async () => {
  const ride = await finishTrip(world)
  const { chargeId } = await support.ok(officeRentalApi.fine, { params: ride.params, body: { amount: 2100, seenFines: 0, reason: 'Speeding' } })
  await world.backend.settle()
  await open(ride)

  await support.ok(officeDisputeApi.resolve, resolution(await open(ride, { chargeId }), { by: 'all' }, 2100))
  expect(await disputesOf(ride)).toMatchObject([{ about: 'fine', creditNote: { toCard: 2100 } }, { about: 'trip', answer: null }])
  expect((await ride.read()).payment).toMatchObject({ total: 600, fines: [{ total: 0 }] })
})

test('a dispute that is sent again is the same one, and another must wait for its answer', async () => {
  const ride = await finishTrip(world)
  const [first, again] = await Promise.all([open(ride), open(ride)])
  expect(again).toEqual(first)
  expect(await ride.driver.refusal(disputeApi.open, { params: ride.params, body: { text: 'And more' } })).toBe('409 dispute_open')
})

test('only a closed rental of the driver\'s own, or a fine of that rental, can be disputed', async () => {
  const [own, other, running] = [await finishTrip(world), await finishTrip(world), await startTrip(world)]
  const refusal = (driver, { params }, fields = {}) => driver.refusal(disputeApi.open, { params, body: { text, ...fields } })

  expect(await refusal(own.driver, other)).toBe('404 not_found')
  expect(await own.driver.refusal(disputeApi.list, other)).toBe('404 not_found')
  expect(await refusal(own.driver, own, { chargeId: other.rental.payment.chargeId })).toBe('404 not_found')
  expect(await refusal(own.driver, own, { text: ' \n ' })).toBe('400 invalid_input')
  expect(await refusal(running.driver, running)).toBe('409 wrong_state')
  expect(await disputesOf(own)).toEqual([])
})

test('the text and the answer go with the driver\'s account', async () => {
  const ride = await finishTrip(world)
  await support.ok(officeDisputeApi.resolve, resolution(await open(ride), { by: 'all' }))
  await world.backend.settle()
  await ride.driver.ok(accountApi.remove)

  const story = await support.ok(officeRentalApi.story, ride)
  expect(story.disputes).toEqual([])
  expect(JSON.stringify(story)).not.toMatch(/завершил|We checked it/)
})
