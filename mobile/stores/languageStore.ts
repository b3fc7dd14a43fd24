import { type Language, LANGUAGES } from '@hvilina/types/driver'
import { getLocales } from 'expo-localization'
import { i18n } from '@/lang/i18n'
import { createKeptStore } from './keptStore'

const [phoneLanguage = 'en'] = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))

const useLanguageStore = createKeptStore<{ chosen: Language | null }>('language', { chosen: null })

i18n.locale = phoneLanguage
useLanguageStore.subscribe(({ chosen }) => {
  i18n.locale = chosen ?? phoneLanguage
})

/** The language that the user chose, else the phone's. */
export const useLanguage = (): Language => useLanguageStore(({ chosen }) => chosen ?? phoneLanguage)

export const chooseLanguage = (chosen: Language): void => {
  useLanguageStore.setState({ chosen })
}
