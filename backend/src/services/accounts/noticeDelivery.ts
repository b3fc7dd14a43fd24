import type { NoticeKind, NotificationSettings } from '@hvilina/types'

interface Delivery {
  /** The setting that silences it. */
  topic?: 'reminders' | 'bonuses'
  /** It can't wait, so it also goes by SMS, which is worth delivering for this long. */
  smsValidMin?: number
  /** The SMS goes even to a driver who has switched them off. */
  vital?: boolean
}

const DAY_MIN = 24 * 60

/** A kind that is not listed is always pushed and never texted. */
export const DELIVERY: Partial<Record<NoticeKind, Delivery>> = {
  approved: { smsValidMin: DAY_MIN },
  rejected: { smsValidMin: DAY_MIN },
  blocked: { smsValidMin: DAY_MIN, vital: true },
  unblocked: { smsValidMin: DAY_MIN },
  new_sign_in: { smsValidMin: DAY_MIN, vital: true },
  phone_changed: { smsValidMin: DAY_MIN, vital: true },
  free_wait_ending: { topic: 'reminders', smsValidMin: 3 },
  auto_cancel_soon: { topic: 'reminders', smsValidMin: 3 },
  parked_long: { topic: 'reminders', smsValidMin: 60 },
  zone_warning: { smsValidMin: 60, vital: true },
  car_back: { smsValidMin: 60 },
  closed_by_staff: { smsValidMin: 60 },
  debt_open: { smsValidMin: DAY_MIN },
  extra_charge: { smsValidMin: DAY_MIN },
  bonus_credited: { topic: 'bonuses' },
  radar_match: { smsValidMin: 5 },
}

export const channelsOf = (kind: NoticeKind, settings: NotificationSettings): { push: boolean, sms: boolean } => {
  const { topic, smsValidMin, vital = false } = DELIVERY[kind] ?? {}
  const push = !topic || settings[topic]
  return { push, sms: push && smsValidMin !== undefined && (vital || settings.sms) }
}
