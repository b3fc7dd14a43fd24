import { randomUUID } from 'node:crypto'
import { isActive, isBooking, isTrip } from '@hvilina/rules'
import { officeRentalApi, photoApi, rentalApi } from '@hvilina/types'
import { blankImage } from '../../support/applicants'
import { newPhotoIds } from '../../support/rides'
import { SPOTS } from '../rig/populate'
import { keepTrying } from './client'

const PHOTO = await blankImage().jpeg().toBuffer()

/** One rental, from its booking to its close. The driver notes in `diary` between which two instants each thing happened. */
export default class Ride {
  private readonly car

  constructor(private readonly driver, private rental, private readonly diary) {
    this.car = driver.fleet.cars.get(rental.carId)
  }

  async live() {
    const { random, rounds } = this.driver
    if (random.chance(0.25)) {
      await rounds.passTime()
    }
    if (random.chance(0.04)) {
      await this.neverTurnUp()
    } else if (random.chance(0.93) && await this.inspect()) {
      await this.getIn()
    }
    await this.cancelIfStillBooked()
    if (isTrip(this.rental.state)) {
      await this.travel()
      await this.end()
    }
    return { ...this.diary, shown: this.rental }
  }

  private async neverTurnUp() {
    while (isActive(await this.look())) {
      await this.driver.rounds.passTime()
    }
  }

  /** False if the booking ran out first. */
  private async inspect() {
    const arrival = await this.driver.timed(() => keepTrying(async () => {
      const answer = await this.ask(rentalApi.arrive, this.car.spot)
      // Where the car's last report was lost, its next one shows the server where it stands.
      return answer.code === 'too_far' ? this.car.report() : answer
    }))
    if (arrival.answer.code) {
      return false
    }
    this.diary.arrived = arrival
    if (this.driver.random.chance(0.08)) {
      await this.driver.rounds.passTime()
    }
    return !(await this.ask(rentalApi.inspect, { photoIds: await this.takePhotos(), noNewDamage: true })).code
  }

  /** Most photos are bare rows, so that the run spends its time on rentals. */
  private async takePhotos() {
    const { call, db, clock, random } = this.driver
    const photoIds = await newPhotoIds({ db, ctx: { clock } }, this.driver)
    if (random.chance(0.25)) {
      this.diary.photoId = photoIds[0] = (await call(photoApi.upload, { file: PHOTO })).id
    }
    return photoIds
  }

  /** After a silence some drivers give up. The others try again, unless they see that the car is open: then they say nothing. */
  private async getIn() {
    const { random, timed } = this.driver
    if (random.chance(0.05)) {
      this.loseSignal()
    }
    this.diary.waitEnded = await timed(() => this.command('unlock'))
    if (this.car.signal === 'good' && random.chance(0.7)) {
      await this.repeat(() => (this.car.locked ? this.command('unlock') : this.watchCar()), (state) => !isBooking(state))
    }
  }

  private async cancelIfStillBooked() {
    const cancelling = await this.repeat(() => this.ask(rentalApi.cancel), (state) => !isBooking(state))
    this.diary.waitEnded ??= cancelling
  }

  private async travel() {
    const { random, rounds, clock, timed } = this.driver
    const { stretches } = this.diary
    stretches.push({ kind: 'driving', from: this.car.openedMs, to: clock.nowMs() })
    await this.drive()
    if (!this.diary.insured && random.chance(0.1)) {
      this.diary.insured = await timed(() => this.ask(rentalApi.insure))
    }
    while (random.chance(0.2)) {
      stretches.push({ kind: 'parked', ...await this.repeat(() => this.command('lock'), (state) => state === 'parked') })
      await rounds.passTime()
      // A driver who stayed inside the locked car just starts the engine.
      const resume = random.chance(0.3) ? () => this.watchCar() : () => this.command('unlock')
      await this.drive(async () => stretches.push({ kind: 'driving', ...await this.repeat(resume, (state) => state === 'driving') }))
    }
  }

  private async drive(onTheWay = async () => {}) {
    const { random, rounds } = this.driver
    const { pin } = this.diary
    const elsewhere = SPOTS.filter(({ lat }) => lat !== this.car.spot.lat)
    this.car.setOff(elsewhere.includes(pin) && random.chance(0.8) ? pin : random.pick(elsewhere))
    await onTheWay()
    await rounds.passTime()
  }

  private async end() {
    const { random, support } = this.driver
    const byPhone = () => this.command('end')
    const bySupport = () => support(officeRentalApi.end, { params: { id: this.rental.id }, body: { reason: 'Asked by phone' } }, ['wrong_state'])
    const unanswered = random.chance(0.05) ? await this.endUnderground() : null
    const ways = random.chance(0.06) ? random.pick([[bySupport], [bySupport, byPhone]]) : [byPhone]
    const ending = await this.repeat(async () => {
      await Promise.all(ways.map((way) => way()))
      return isActive(this.rental.state) && this.look()
    }, (state) => state === 'finished')
    Object.assign(this.diary, { ended: unanswered ?? ending, endedAtPin: this.car.spot === this.diary.pin })
  }

  /** The driver presses End once, gets no answer and walks away. The fair meter must stop there. */
  private async endUnderground() {
    await this.repeat(() => this.watchCar(), () => this.rental.live.ignitionOff && this.rental.live.lat === this.car.spot.lat)
    this.loseSignal()
    const attempt = await this.driver.timed(() => this.command('end'))
    await this.driver.rounds.passTime()
    return attempt
  }

  private loseSignal() {
    this.car.signal = this.driver.random.pick(['deaf', 'mute'])
    this.driver.tally.fault('car out of signal')
  }

  /** A car in use reports every few seconds, and the app polls. */
  private watchCar() {
    this.car.report()
    return this.look()
  }

  private command(command) {
    return this.ask(rentalApi.command, { command, carId: this.car.id, rentalId: this.rental.id, requestId: randomUUID() })
  }

  private repeat(attempt, isReached) {
    return this.driver.timed(() => isReached(this.rental.state) || keepTrying(async () => {
      await attempt()
      return isReached(this.rental.state)
    })).catch((error) => {
      throw new Error(`Rental ${this.rental.id} stays ${this.rental.state}, with its car ${this.car.locked ? 'locked' : 'open'}. ${error}`)
    })
  }

  /** As the app does, it reads the rental again after a refusal. */
  private async ask(endpoint, body?) {
    const answer = await this.driver.call(endpoint, { params: { id: this.rental.id }, body }, ['wrong_state', 'car_no_reply', 'too_far'])
    if (answer.code) {
      await this.look()
    } else {
      this.rental = answer.rental ?? answer
    }
    return answer
  }

  private async look() {
    return (await this.ask(rentalApi.read)).state
  }
}
