import { LANGUAGES } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Card from '@/components/ui/Card'
import useT from '@/hooks/useT'
import { LANGUAGE_NAMES } from '@/lang/i18n'
import { chooseLanguage, useLanguage } from '@/stores/languageStore'
import ChoiceRow from './ChoiceRow'

const LanguageChoice = (): ReactElement => {
  const t = useT()
  const current = useLanguage()
  return (
    <Card list title={t('common.language')} role="radiogroup" aria-label={t('common.language')}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          role="radio"
          title={LANGUAGE_NAMES[language]}
          checked={language === current}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Card>
  )
}

export default LanguageChoice
