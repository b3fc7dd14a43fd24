import { createFormatter, type Formatter } from '@hvilina/format'
import type { Country, ErrorCode, Language } from '@hvilina/types'
import { I18n, useMakePlural } from 'i18n-js'
import * as plurals from 'make-plural/cardinals'
import { be } from './be'
import { en } from './en'
import { ru } from './ru'

export type MessageKey = keyof typeof en

/** The blanks of a message. `amount` is kopecks and `time` an instant, and both are shown as people read them. */
export type MessageValues = Record<string, unknown>

/** Words and formats in one language. Each request takes its own: the server has no current locale. */
export interface Voice extends Formatter {
  language: Language
  say: (key: MessageKey, values?: MessageValues) => string
}

// Keys are flat, and their dots are only part of the name.
const i18n = new I18n({ en: en satisfies Record<`error.${ErrorCode}`, unknown>, ru, be }, { defaultSeparator: '|' })
i18n.pluralization.register('ru', useMakePlural({ pluralizer: plurals.ru }))
i18n.pluralization.register('be', useMakePlural({ pluralizer: plurals.be }))
// One pass, so that a blank inside someone's text stays text.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (_blank, name: string) => String(values[name] ?? ''))

export const createVoice = (language: Language, country: Country): Voice => {
  const format = createFormatter(language, country)
  return {
    ...format,
    language,
    say: (key, { amount, time, ...values } = {}) => i18n.t(key, {
      amount: typeof amount === 'number' ? format.money(amount) : amount,
      time: typeof time === 'string' ? format.time(time) : time,
      ...values,
      locale: language,
    }),
  }
}

export const createVoices = (country: Country): Record<Language, Voice> =>
  ({ en: createVoice('en', country), ru: createVoice('ru', country), be: createVoice('be', country) })
