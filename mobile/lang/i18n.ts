import type { Language } from '@hvilina/types/driver'
import * as plurals from 'make-plural/cardinals'
import be from './be'
import en from './en'
import ru from './ru'
import type { KeyOf, ValuesOf } from './translation'

export type Translate = <Key extends KeyOf<typeof en>>(key: Key, ...values: ValuesOf<typeof en, Key>) => string

type Texts = string | { [name: string]: Texts }

const TEXTS: Record<Language, Texts> = { en, ru, be }

/** Each language under its own name, so that anyone finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ru: 'Русский', be: 'Беларуская' }

/** The current language, for code outside components. */
export const i18n: { locale: Language } = { locale: 'en' }

/** One step down. A text that has no plural forms stays as it is. */
const partOf = (texts: Texts, name: string): Texts => (typeof texts === 'string' ? texts : texts[name] ?? {})

// The types prove that a key and its values exist, which leaves too little for i18n-js and its 0.2 MB of bytecode.
export const translatorOf = (language: Language): Translate => (key, ...[given]) => {
  const values: Record<string, unknown> = given ?? {}
  const text = [...key.split('.'), plurals[language](Number(values.count ?? 0))].reduce(partOf, TEXTS[language])
  // A key may be built from a value that only a newer server knows.
  return typeof text === 'string' ? text.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name])) : key
}

/** Translates into the current language. Components take `useT`, which also redraws them when it changes. */
export const translate: Translate = (key, ...values) => translatorOf(i18n.locale)(key, ...values)
