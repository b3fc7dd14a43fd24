import { useMemo } from 'react'
import { type Translate, translatorOf } from '@/lang/i18n'
import { useLanguage } from '@/stores/languageStore'

const useT = (): Translate => {
  const language = useLanguage()
  return useMemo(() => translatorOf(language), [language])
}

export default useT
