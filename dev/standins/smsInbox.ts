import type { SmsGateway } from '@hvilina/backend/ports/index'

const KEPT_TEXTS = 5000

export interface Sms {
  phone: string
  text: string
}

export interface SmsInbox extends SmsGateway {
  /** Newest first: those to one E.164 number, or all. */
  read: (phone?: string) => Sms[]
}

export const createSmsInbox = (): SmsInbox => {
  const texts: Sms[] = []
  return {
    send: async (phone, text) => {
      texts.unshift({ phone, text })
      texts.splice(KEPT_TEXTS)
    },
    read: (phone) => texts.filter((sms) => !phone || sms.phone === phone),
  }
}
