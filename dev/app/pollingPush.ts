import { noticeApi } from '@hvilina/types/driver'
import { AppState } from 'react-native'
import type { NoticeHandler, PushService } from '@/ports'
import { call } from '@/services/apiClient'

const POLL_MS = 2000

const handlers = new Set<NoticeHandler>()
let registration: AbortController | undefined

/** The first answer only marks where the news begin: what came before is in the inbox. */
const poll = async (signal: AbortSignal): Promise<void> => {
  let since: string | undefined
  while (!signal.aborted) {
    const notices = AppState.currentState === 'active' && await call(noticeApi.poll, { query: { since } }).catch(() => null)
    if (notices && !signal.aborted) {
      for (const notice of since ? notices : []) {
        handlers.forEach((handler) => handler(notice))
      }
      since = notices.at(-1)?.id ?? since ?? '0'
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS))
  }
}

/** Stands in for a push vendor by asking the backend, for as long as the app is in the foreground. */
const pollingPush: PushService = {
  register: async () => {
    registration?.abort()
    registration = new AbortController()
    void poll(registration.signal)
  },
  onMessage: (handler) => {
    handlers.add(handler)
    return () => handlers.delete(handler)
  },
  unregister: async () => registration?.abort(),
}

export default pollingPush
