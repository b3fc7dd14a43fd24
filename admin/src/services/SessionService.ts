import { type InputOf, officeSessionApi, type Operator } from '@hvilina/types'
import { call, type Refusal } from '@/services/apiClient'
import { setOperator } from '@/services/queryClient'

export const findOperator = (): Promise<Operator | null> => call(officeSessionApi.me).catch((refusal: Refusal) => {
  if (refusal.code !== 'not_signed_in') {
    throw refusal
  }
  return null
})

export const signIn = async (body: InputOf<typeof officeSessionApi.signIn>['body']): Promise<void> =>
  setOperator(await call(officeSessionApi.signIn, { body }))

export const join = async (body: InputOf<typeof officeSessionApi.join>['body']): Promise<void> =>
  setOperator(await call(officeSessionApi.join, { body }))

export const signOut = async (): Promise<void> => {
  await call(officeSessionApi.signOut)
  setOperator(null)
}
