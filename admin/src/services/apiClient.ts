import { MINUTE_MS } from '@hvilina/rules'
import { type ApiError, type CallArgs, CSRF_HEADER, type Endpoint, type ReplyOf, toRequest, UNATTENDED_HEADER } from '@hvilina/types'
import axios, { type AxiosError } from 'axios'
import { strings } from '@/lang/common'
import { language } from '@/utils/language'

/** A call that failed, with a message for the operator. It has no code if no answer of our server's came. */
export class Refusal extends Error {
  constructor(message: string, readonly code?: ApiError['code'], readonly details?: ApiError['details']) {
    super(message)
  }
}

let lastInputAt = Date.now()
for (const input of ['pointerdown', 'keydown', 'wheel']) {
  addEventListener(input, () => (lastInputAt = Date.now()), { capture: true, passive: true })
}

const http = axios.create({ timeout: MINUTE_MS, headers: { 'Accept-Language': language, [CSRF_HEADER]: '1' } })
http.interceptors.request.use((request) => {
  request.headers.set(UNATTENDED_HEADER, Date.now() - lastInputAt > MINUTE_MS && '1')
  return request
})
http.interceptors.response.use(null, ({ response }: AxiosError<Partial<ApiError> | undefined>) => {
  throw new Refusal(response?.data?.message ?? strings.UNREACHABLE, response?.data?.code, response?.data?.details)
})

export const call = async <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>): Promise<ReplyOf<E>> =>
  (await http.request(toRequest(endpoint, ...input))).data

export const upload = async <E extends Endpoint>(endpoint: E, file: File, ...input: CallArgs<E>): Promise<ReplyOf<E>> =>
  (await http.request({ ...toRequest(endpoint, ...input), data: axios.toFormData({ file }) })).data

/** The address of a photo or a download. The browser sends the session's cookie along by itself. */
export const urlOf = <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>): string => http.getUri(toRequest(endpoint, ...input))
