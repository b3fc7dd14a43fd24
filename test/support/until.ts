import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves to the first truthy value of `read`. */
export const until = async (read, timeoutMs = 30_000) => {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(5)) {
    const value = await read()
    if (value) {
      return value
    }
  }
  throw new Error(`Still not so after ${timeoutMs} ms: ${read}`)
}
