import { type CallArgs, type Endpoint, type ReplyOf, toRequest } from '@hvilina/types/driver'
import axios, { isAxiosError } from 'axios'

export type ApiClient = <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>) => Promise<ReplyOf<E>>

/** Typed calls to the backend or the console. A refusal rejects with the server's own message. */
export const createApiClient = (baseURL: string, token?: string | null): ApiClient => async (endpoint, ...input) => {
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {}
    return (await axios.request({ ...toRequest(endpoint, ...input), baseURL, headers, proxy: false })).data
  } catch (cause) {
    const message = isAxiosError(cause) && cause.response?.data?.message
    throw message ? new Error(message, { cause }) : cause
  }
}
