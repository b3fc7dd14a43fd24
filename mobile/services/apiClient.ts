import { type CallArgs, driverErrorSchema, type Endpoint, type ReplyOf, toRequest } from '@hvilina/types/driver'
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import axiosRetry from 'axios-retry'
import { i18n } from '@/lang/i18n'
import { Failure } from '@/utils/failure'

const TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 90_000

interface Session {
  token: string
  /** The server no longer knows the token. A network error never leads here. */
  onRefused: () => void
}

let session: Session | null = null

const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } })

// Only a GET is ever repeated: a booking or a car command must reach the server at most once.
axiosRetry(http, {
  retries: 2,
  retryDelay: axiosRetry.exponentialDelay,
  retryCondition: ({ config, response }) => config?.method === 'get' && (!response || response.status >= 500),
})

export const setAddress = (apiUrl: string): void => {
  http.defaults.baseURL = apiUrl
}

export const setSession = (next: Session | null): void => {
  session = next
}

// A newer server may know codes that this build does not, and its message still holds.
const refusalSchema = driverErrorSchema.extend({ code: driverErrorSchema.shape.code.catch('server_error') })

const failureOf = ({ code, response }: AxiosError): Failure =>
  new Failure(refusalSchema.safeParse(response?.data).data ?? (code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable'))

/** Every request passes here, and fails only with a `Failure`. */
export const send = async <Reply>(config: AxiosRequestConfig): Promise<AxiosResponse<Reply>> => {
  const sentIn = session
  const headers = { 'Accept-Language': i18n.locale, Authorization: sentIn && `Bearer ${sentIn.token}`, ...config.headers }
  try {
    return await http.request<Reply>({ ...config, headers })
  } catch (error) {
    const failure = failureOf(error as AxiosError)
    if (failure.code === 'not_signed_in' && sentIn === session) {
      session?.onRefused()
    }
    throw failure
  }
}

export const call = async <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>): Promise<ReplyOf<E>> =>
  (await send<ReplyOf<E>>(toRequest(endpoint, ...input))).data

/** The answer of an endpoint as the file that it offers. */
export const download = async <E extends Endpoint & { download: string }>(endpoint: E, ...input: CallArgs<E>): Promise<ArrayBuffer> => {
  const request = toRequest(endpoint, ...input)
  return (await send<ArrayBuffer>({ ...request, responseType: 'arraybuffer', headers: { Accept: endpoint.download } })).data
}

/** `onProgress` gets the share that has been sent, from 0 to 1. */
export const upload = async <E extends Endpoint>(endpoint: E, file: Blob, onProgress: (share: number) => void): Promise<ReplyOf<E>> => {
  const data = new FormData()
  data.append('file', file)
  const reply = await send<ReplyOf<E>>({
    method: endpoint.method,
    url: endpoint.path,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })
  return reply.data
}
