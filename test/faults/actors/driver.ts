import { writeLocalReceipt } from '@hvilina/dev/standins/store/localReceipt'
import { accountApi, debtApi, fleetApi, passApi, rentalApi } from '@hvilina/types'
import { setCardOutcome } from '../../support/money'
import { SPOTS } from '../rig/populate'
import { createClient } from './client'
import Ride from './Ride'

/** A made-up driver, who rents one car after another through the API until the run is done. */
export const createDriver = (run, account) => {
  const { clock, tally, rounds, fleet, tariffs } = run
  const random = run.randomFor(account.phone)
  const call = createClient(run.backends, { Authorization: `Bearer ${account.token}` })
  const passMinutes = { economy: 0, comfort: 0, premium: 0 }

  const timed = async (act) => ({ from: clock.nowMs(), answer: await act(), to: clock.nowMs() })

  const topUpAndPay = async () => {
    if (account.card === 'ok') {
      await setCardOutcome(run, account, 'ok')
    }
    return call(debtApi.pay, {}, ['too_many_requests'])
  }

  const chooseTariff = async (car) => {
    const kind = random.pick(['minute', 'daily', 'fix', account.buysPasses ? 'pass' : 'minute'])
    const tariff = tariffs.find((offer) => offer.kind === kind && offer.class === car.class)
    if (kind === 'pass' && passMinutes[car.class] === 0) {
      await call(passApi.redeem, { body: { tariffId: tariff.id, receipt: writeLocalReceipt(tariff.id) } })
      passMinutes[car.class] = tariff.passMinutes
    }
    const pin = kind === 'fix' ? random.pick(SPOTS) : null
    const quote = pin && await call(rentalApi.quote, { body: { carId: car.id, ...pin } }, ['car_taken'])
    return { tariff, pin, quote, passMinutes: passMinutes[car.class] }
  }

  /** Resolves to whether it is worth trying again at once. */
  const rent = async (car) => {
    const choice = await chooseTariff(car)
    const body = { carId: car.id, tariffId: choice.tariff.id, quoteId: choice.quote?.id, extInsurance: random.chance(0.2) }
    const booked = await timed(() => (choice.quote?.code ? choice.quote : call(rentalApi.book, { body }, ['car_taken', 'car_cooldown', 'debt_open'])))
    if (booked.answer.code) {
      return booked.answer.code === 'debt_open' ? (await topUpAndPay()).debt === 0 : random.chance(0.9)
    }
    if (!fleet.cars.get(car.id).locked) {
      tally.breach(`${car.id} stood open when it was booked`)
    }
    if (account.card === 'ok' && random.chance(0.06)) {
      await setCardOutcome(run, account, 'declined')
    }
    const ride = new Ride({ ...run, ...account, random, call, timed }, booked.answer, {
      ...choice, booked, insured: body.extInsurance && booked, stretches: [],
    })
    const diary = await ride.live()
    passMinutes[car.class] -= diary.shown.passMinUsed
    tally.rental(diary)
    return true
  }

  return {
    settleUp: async () => (await call(accountApi.me)).debt > 0 && topUpAndPay(),
    live: async () => {
      while (!tally.isDone()) {
        const car = random.pick(await call(fleetApi.cars))
        if (!car || !await rent(car)) {
          await rounds.passTime()
        }
      }
    },
  }
}
