import * as PhotoService from '@hvilina/backend/services/accounts/PhotoService'
import * as ApplicationService from '@hvilina/backend/services/people/ApplicationService'
import { createApiClient } from '@hvilina/dev/apiClient'
import { accountApi } from '@hvilina/types'
import { fillApplication, newPhone, textedCode } from '../support/applicants'

/** Someone who has signed in and done nothing else. */
export const addGuest = async (stack, phone = newPhone(), deviceName?: string) => {
  const api = createApiClient(stack.backend.url)
  await api(accountApi.requestCode, { body: { phone } })
  const { token, user } = await api(accountApi.verifyCode, { body: { phone, code: textedCode(stack, phone), deviceName } })
  return { id: user.id, token }
}

export const addApplicant = async (stack, fullName: string, licenceNumber: string) => {
  const { ctx } = stack.backend
  const guest = await addGuest(stack)
  const uploader = { ok: (_, { file }) => PhotoService.upload(ctx, guest.id, file) }
  await ApplicationService.submit(ctx, guest.id, await fillApplication(uploader, { fullName, licenceNumber }))
  return guest
}
