import type { Language } from '@hvilina/types'
import { I18n } from 'i18n-js'
import * as plurals from 'make-plural'
import be from './be'
import en from './en'
import ru from './ru'
import type { KeyOf, ValuesOf } from './translation'

export type Translate = <Key extends KeyOf<typeof en>>(key: Key, ...values: ValuesOf<typeof en, Key>) => string

/** Each language under its own name, so that anyone finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ru: 'Русский', be: 'Беларуская' }

export const i18n = new I18n({ en, ru, be })

for (const language of ['ru', 'be'] as const) {
  i18n.pluralization.register(language, (_, count) => [plurals[language](count)])
}

export const translatorOf = (locale: string): Translate => (key, ...[values]) => i18n.t(key, { ...values, locale })

/** Translates into the current language. Components take `useT`, which also redraws them when it changes. */
export const translate: Translate = (key, ...values) => translatorOf(i18n.locale)(key, ...values)
