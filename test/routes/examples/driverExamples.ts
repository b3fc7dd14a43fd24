import { writeLocalReceipt } from '@hvilina/dev/standins/store/localReceipt'
import {
  accountApi, bonusApi, cardApi, disputeApi, helpApi, noticeApi, passApi, photoApi, radarApi, receiptApi, rentalApi,
} from '@hvilina/types'
import { blankImage, fillApplication, newPhone, textedCode } from '../../support/applicants'
import { newPhotoIds } from '../../support/rides'
import { PLACES } from '../../support/testCity'
import { reason } from '../scene'
import { on } from './on'

const onCard = async ({ user, typedCard }) => {
  const { id } = await (await user()).ok(cardApi.link, { body: await typedCard() })
  return { params: { id } }
}

export default [
  [accountApi.requestCode, () => ({ body: { phone: newPhone() } })],
  [accountApi.verifyCode, async ({ world }) => {
    const phone = newPhone()
    await world.guest.ok(accountApi.requestCode, { body: { phone } })
    return { body: { phone, code: textedCode(world, phone), deviceName: reason } }
  }],
  [accountApi.setPreferences, () => ({ body: { language: 'be', notifications: { sms: false } } })],
  [accountApi.apply, async ({ user }) => ({ body: await fillApplication(await user()) })],
  [noticeApi.markRead, () => ({ body: { upTo: '1' } })],
  [photoApi.upload, async () => ({ file: await blankImage().jpeg().toBuffer() })],
  [photoApi.download, on('photo')],
  [radarApi.start, () => ({ body: { ...PLACES.airport, class: 'premium' } })],

  [cardApi.link, async ({ typedCard }) => ({ body: await typedCard() })],
  [cardApi.makeDefault, onCard],
  [cardApi.remove, onCard],
  [passApi.redeem, () => ({ body: { tariffId: 'economy-pass', receipt: writeLocalReceipt('economy-pass') } })],
  [bonusApi.redeem, async ({ promo }) => ({ body: { code: (await promo()).code } })],

  [rentalApi.quote, async ({ car }) => ({ body: { carId: (await car()).id, ...PLACES.acrossTown } })],
  [rentalApi.book, async ({ car }) => ({ body: { carId: (await car()).id, tariffId: 'economy-minute' } })],
  [rentalApi.cancel, on('booking')],
  [rentalApi.insure, on('booking')],
  [rentalApi.arrive, on('booking', PLACES.centre)],
  [rentalApi.reportProblem, on('booking', { kind: 'dirty', note: reason })],
  [rentalApi.inspect, async ({ world, booking }) => {
    const { driver, params } = await booking()
    await driver.ok(rentalApi.arrive, { params, body: PLACES.centre })
    return { params, body: { photoIds: await newPhotoIds(world, driver), noNewDamage: false, damageNote: reason } }
  }],
  [rentalApi.command, async ({ trip }) => (await trip()).commandInput('end')],
  [rentalApi.fuelCard, async ({ trip }) => {
    const { car, params } = await trip()
    await car.become({ fuelPct: 20 })
    return { params }
  }],
  [rentalApi.rate, on('finished', { stars: 5, comment: reason })],
  [disputeApi.open, on('finished', { text: reason })],
  ...[rentalApi.read, rentalApi.track, receiptApi.read, disputeApi.list, helpApi.knownDamage].map((endpoint) => [endpoint, on('finished')]),
]
