import type { Notice } from '@hvilina/types/driver'

export type NoticeHandler = (notice: Notice) => void

/** Delivers the signed-in user's notices. The app holds no implementation: an entry point may hand one in. */
export interface PushService {
  register: () => Promise<void>
  /** Returns the function that removes the handler. */
  onMessage: (handler: NoticeHandler) => () => void
  unregister: () => Promise<void>
}

/** The system's own banners. */
export interface LocalNotifications {
  requestPermission: () => Promise<boolean>
  show: (notice: Notice) => Promise<void>
  /** Reports each tap on a banner, also the one that launched the app. Returns the function that removes the handler. */
  onOpen: (handler: NoticeHandler) => () => void
}
