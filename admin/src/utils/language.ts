import LocalizedStrings from 'localized-strings'

type OfficeLanguage = 'en' | 'ru'

const STORAGE_KEY = 'language'

export const language: OfficeLanguage = /^(ru|be)\b/.test(localStorage.getItem(STORAGE_KEY) ?? navigator.language) ? 'ru' : 'en'

/** Texts are chosen as their modules load, so the page starts anew. */
export const switchLanguage = (): void => {
  localStorage.setItem(STORAGE_KEY, language === 'en' ? 'ru' : 'en')
  location.reload()
}

/** The texts in the operator's language. The Russian ones must have the shape of the English, or they don't compile. */
export const localise = <Texts extends object>(texts: { en: Texts, ru: NoInfer<Texts> }): Texts =>
  new LocalizedStrings<Texts>(texts, { customLanguageInterface: () => language })

const pluralRules = new Intl.PluralRules(language)

/** `counted(5, 'car', 'cars')`, `counted(5, 'машина', 'машины', 'машин')` */
export const counted = (count: number, one: string, few: string, many: string = few): string => {
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = { one, many }
  return `${count.toLocaleString(language)} ${forms[pluralRules.select(count)] ?? few}`
}
