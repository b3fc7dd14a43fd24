import { randomUUID } from 'node:crypto'
import { correctionApi, officeCarApi, officeRentalApi } from '@hvilina/types'

const reason = 'A made-up reason'

/** The back office during the run. Each correction and fine is sent twice at once, as by two operators. */
export const createStaff = ({ db, support, tally, rounds, randomFor, drivers }) => {
  const random = randomFor('staff')
  const twice = (...call) => Promise.all([support(...call), support(...call)])

  const correct = ({ chargeId, total }) => twice(correctionApi.correct, {
    params: { id: chargeId },
    body: { reason, seenTotal: total, repricing: { by: 'amount', newTotal: random.whole(0, total - 1) } },
  }, ['charge_changed', 'charge_pending'])

  const fine = (id) =>
    twice(officeRentalApi.fine, { params: { id }, body: { reason, amount: random.whole(1000, 9000), seenFines: 0 } }, ['fined_meanwhile'])

  const review = ({ shown: { id, payment } }) => payment?.total > 0 && (random.chance(0.8) ? correct(payment) : fine(id))

  const lockOpenCars = async () => {
    const cars = await db.selectFrom('cars').select('id').where('serviceReason', '=', 'unlocked').execute()
    await Promise.all(cars.map((params) =>
      support(officeCarApi.command, { params, body: { reason, command: 'lock', requestId: randomUUID() } }, ['car_no_reply', 'car_rented', 'wrong_state'])))
  }

  return {
    lockOpenCars,
    live: async () => {
      while (!tally.isDone()) {
        await Promise.all([lockOpenCars(), ...tally.diaries.slice(-drivers.length).filter(() => random.chance(0.04)).map(review)])
        await rounds.passTime()
      }
    },
  }
}
