import { randomInt } from 'node:crypto'
import { accountApi, applicantApi, driverApi, photoApi } from '@hvilina/types'
import sharp from 'sharp'

export const newPhone = () => `+37533${randomInt(3_000_000, 7_000_000)}`

const newLicenceNumber = () => `7AB ${randomInt(100_000, 1_000_000)}`

/** The digits of the latest sign-in code that was texted to a number. */
export const textedCode = (world, phone: string) =>
  world.backend.sms.read(phone).map(({ text }) => /^\d{6}/.exec(text)?.[0]).find(Boolean)

/** Signs in as a person does, and gives an API client with that session. */
export const signIn = async (world, phone = newPhone(), deviceName?: string) => {
  await world.guest.ok(accountApi.requestCode, { body: { phone } })
  const { token, user } = await world.guest.ok(accountApi.verifyCode, { body: { phone, code: textedCode(world, phone), deviceName } })
  return { id: user.id, phone, token, ...world.clientWith({ Authorization: `Bearer ${token}` }) }
}

export const blankImage = (width = 40, height = 30) => sharp({ create: { width, height, channels: 3, background: 'teal' } })

export const uploadPhoto = async (user) => (await user.ok(photoApi.upload, { file: await blankImage().jpeg().toBuffer() })).id

/** The body of an application that passes every rule, with its photos uploaded. */
export const fillApplication = async (user, details = {}) => ({
  fullName: 'Alena Sokal',
  birthDate: '1994-03-12',
  licenceNumber: newLicenceNumber(),
  licenceIssued: '2016-07-01',
  licencePhotoId: await uploadPhoto(user),
  selfiePhotoId: await uploadPhoto(user),
  ...details,
})

/** Someone whose application waits for an operator. */
export const newApplicant = async (world, details = {}) => {
  const user = await signIn(world)
  const application = await fillApplication(user, details)
  await user.ok(accountApi.apply, { body: application })
  return { ...user, application }
}

/** The input of an approval or a rejection of the application as it stands. */
export const decisionOn = async (operator, { id }, reason = 'Documents are in order') => {
  const { application } = await operator.ok(driverApi.file, { params: { id } })
  return { params: { id }, body: { revision: application.revision, reason } }
}

export const approve = async (operator, applicant) => {
  await operator.ok(applicantApi.approve, await decisionOn(operator, applicant))
  return applicant
}
