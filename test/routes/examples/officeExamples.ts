import { randomUUID } from 'node:crypto'
import { authenticatorOf } from '@hvilina/backend/utils/totp'
import { TEST_OPERATOR_PASSWORD, testOperatorCode } from '@hvilina/dev/testLogins'
import {
  applicantApi, baseMapApi, carImportApi, correctionApi, damageApi, driverApi, officeCarApi, officeDisputeApi, officePhotoApi,
  officeRentalApi, officeSessionApi, officeZoneApi, operatorApi, paymentsApi, pricingApi, searchApi, todayApi,
} from '@hvilina/types'
import { newPhone } from '../../support/applicants'
import { drafts, inEachLanguage, reason } from '../scene'
import { on } from './on'

const reasoned = (thing, fields = {}) => on(thing, { reason, ...fields })
const withRequestId = (thing, fields) => (scene) => reasoned(thing, { ...fields, requestId: randomUUID() })(scene)

const repricing = { by: 'amount', newTotal: 10 }
const correction = { repricing, seenTotal: 30 }

const zoneFile = () => {
  const { name, polygon: geometry } = drafts.zone()
  const features = [{ type: 'Feature', properties: { name, zone_kind: 'no_parking' }, geometry }]
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', attribution: 'Made up', features }))
}

const carFile = () => {
  const { reason, ...papers } = drafts.car()
  return Buffer.from(`plate,model,class,body,telematicsId,fullRangeKm\n${Object.values(papers).join()}`)
}

const people = [
  [applicantApi.approve, reasoned('applicant', { revision: 1 })],
  [applicantApi.reject, reasoned('applicant', { revision: 1 })],
  [officePhotoApi.download, on('damagePhoto')],
  [driverApi.file, on('applicant')],
  [driverApi.bonuses, on('user')],
  [driverApi.credit, withRequestId('user', { amount: 500 })],
  [driverApi.writeOff, reasoned('debtor')],
  [driverApi.changePhone, (scene) => reasoned('user', { phone: newPhone() })(scene)],
  [driverApi.block, reasoned('user')],
  [driverApi.unblock, async (scene) => {
    const input = await reasoned('user')(scene)
    await (await scene.operator()).ok(driverApi.block, input)
    return input
  }],
  [searchApi.find, () => ({ query: { text: 'Alena Sokal' } })],
]

const support = [
  [officeRentalApi.story, on('finished')],
  [officeRentalApi.receipt, on('finished')],
  [officeRentalApi.command, withRequestId('trip', { command: 'lock' })],
  [officeRentalApi.waiveArrival, reasoned('booking')],
  [officeRentalApi.cancel, reasoned('booking')],
  [officeRentalApi.previewEnd, on('trip', { free: false })],
  [officeRentalApi.end, reasoned('trip')],
  [officeRentalApi.decideProblem, reasoned('problemUnderReview', { outcome: 'free' })],
  [officeRentalApi.fine, reasoned('finished', { amount: 4200, seenFines: 0 })],
  [officeDisputeApi.resolve, on('dispute', { ...correction, answer: reason })],
  [correctionApi.preview, on('charge', repricing)],
  [correctionApi.correct, reasoned('charge', correction)],
  [paymentsApi.export, () => ({ query: { from: '2020-01-01', to: '2099-12-31' } })],
]

const upkeep = [
  [todayApi.closeAlert, reasoned('alert')],
  [officeCarApi.read, on('car')],
  [officeCarApi.add, () => ({ body: drafts.car() })],
  [officeCarApi.edit, (scene) => on('car', drafts.car())(scene)],
  [officeCarApi.hold, reasoned('car', { hold: 'staff' })],
  [officeCarApi.command, withRequestId('car', { command: 'lock' })],
  [officeCarApi.custody, async ({ finished }) => {
    const { carId, startedAt } = (await finished()).rental
    return { params: { id: carId }, query: { at: startedAt } }
  }],
  [carImportApi.preview, () => ({ file: carFile() })],
  [carImportApi.run, () => ({ file: carFile(), query: { reason } })],
  [damageApi.list, async ({ damage }) => ({ params: { id: (await damage()).carId } })],
  [damageApi.record, on('car', { note: 'A dent' })],
  [damageApi.accept, on('damage', { note: 'A dent' })],
  [damageApi.dismiss, reasoned('damage')],
  [damageApi.repair, reasoned('knownDamage')],
  [officeZoneApi.add, () => ({ body: drafts.zone() })],
  [officeZoneApi.edit, on('zone', drafts.zone())],
  [officeZoneApi.remove, reasoned('zone')],
  [officeZoneApi.preview, () => ({ file: zoneFile() })],
  [officeZoneApi.import, () => ({ file: zoneFile(), query: { reason, kind: 'no_parking' } })],
  [baseMapApi.setSource, () => ({ body: { reason, tileUrl: null, attribution: 'Made up' } })],
  [baseMapApi.uploadLayer, () => ({ params: { kind: 'green' }, query: { reason }, file: zoneFile() })],
  [baseMapApi.removeLayer, async ({ operator }) => {
    const params = { kind: 'water' }
    await (await operator()).ok(baseMapApi.uploadLayer, { params, query: { reason }, file: zoneFile() })
    return { params, body: { reason } }
  }],
]

const administration = [
  [officeSessionApi.signIn, async ({ operator }) =>
    ({ body: { email: (await operator()).email, password: TEST_OPERATOR_PASSWORD, code: testOperatorCode() } })],
  [officeSessionApi.invitation, async ({ invitation }) => ({ body: { token: (await invitation()).token } })],
  [officeSessionApi.join, async ({ invitation }) => {
    const { token, totpSecret } = await invitation()
    return { body: { token, password: TEST_OPERATOR_PASSWORD, code: authenticatorOf(totpSecret).generate() } }
  }],
  [operatorApi.invite, () => ({ body: drafts.invitee() })],
  [operatorApi.setRole, reasoned('operator', { role: 'fleet' })],
  [operatorApi.setDisabled, reasoned('operator', { disabled: true })],
  [operatorApi.reset, reasoned('operator')],
  [pricingApi.setTariff, async ({ tariffDraft }) => ({ body: await tariffDraft() })],
  [pricingApi.withdrawTariff, reasoned('tariff')],
  [pricingApi.addPlace, () => ({ body: drafts.place() })],
  [pricingApi.editPlace, on('place', drafts.place())],
  [pricingApi.removePlace, reasoned('place')],
  [pricingApi.addPromo, () => ({ body: drafts.promo() })],
  [pricingApi.editPromo, (scene) => on('promo', drafts.promo())(scene)],
  [pricingApi.setInsurance, () => ({ body: { reason, texts: inEachLanguage('Everything') } })],
]

export default [...people, ...support, ...upkeep, ...administration]
