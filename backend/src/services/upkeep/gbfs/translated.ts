import { type Language, LANGUAGES } from '@hvilina/types'
import type { Voice } from '../../../lang/i18n'
import type { Context } from '../../context'

/** GBFS wants each text in every language that the feed declares. */
const translated = ({ voices }: Context, textIn: (voice: Voice) => string): { text: string, language: Language }[] =>
  LANGUAGES.map((language) => ({ text: textIn(voices[language]), language }))

export default translated
