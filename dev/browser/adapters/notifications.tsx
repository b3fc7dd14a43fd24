import type { Notice } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { create } from 'zustand'
import type { LocalNotifications, NoticeHandler } from '@/ports'
import Logo from '../panel/Logo'

const useBanner = create<{ notice: Notice | null }>(() => ({ notice: null }))
const handlers = new Set<NoticeHandler>()

export const notifications: LocalNotifications = {
  requestPermission: async () => true,
  show: async (notice) => useBanner.setState({ notice }),
  onOpen: (handler) => {
    handlers.add(handler)
    return () => handlers.delete(handler)
  },
}

const dismiss = (): void => useBanner.setState({ notice: null })

/** The banner that a phone's system would draw over the app. It leaves when its animation ends. */
export const SystemBanner = (): ReactElement | null => {
  const { notice } = useBanner()
  if (!notice) {
    return null
  }
  const open = (): void => {
    dismiss()
    handlers.forEach((handler) => handler(notice))
  }

  return (
    <button key={notice.id} className="system-banner" onClick={open} onAnimationEnd={dismiss}>
      <Logo />
      <span><strong>{notice.title}</strong> {notice.body}</span>
    </button>
  )
}
