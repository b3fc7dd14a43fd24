import { type CallArgs, type Endpoint, type ReplyOf, toRequest } from '@hvilina/types'
import axios from 'axios'
import axiosRetry from 'axios-retry'

/** Shorter than the time that the phone app waits for us. */
const TIMEOUT_MS = 10_000

export interface BridgeAddress {
  url: string
  /** Sent as a bearer token. */
  key: string
}

type BridgeClient = <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>) => Promise<ReplyOf<E>>

/** Calls one of our own contracts. An answer that does not fit the contract rejects, as no answer does. */
const bridgeClient = ({ url, key }: BridgeAddress): BridgeClient => {
  const http = axios.create({ baseURL: url, headers: { Authorization: `Bearer ${key}` }, maxRedirects: 0, proxy: false })
  // Every call of these contracts is safe to repeat, so a cut connection gets a second try at once.
  axiosRetry(http, { retries: 1, retryCondition: ({ code }) => code === 'ECONNRESET' })
  return async (endpoint, ...input) => {
    const { data } = await http.request({ ...toRequest(endpoint, ...input), signal: AbortSignal.timeout(TIMEOUT_MS) })
    return endpoint.reply?.parse(data) as ReplyOf<typeof endpoint>
  }
}

export default bridgeClient
