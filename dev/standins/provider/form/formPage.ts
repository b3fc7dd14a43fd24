import type { FormRequest } from '@hvilina/backend/ports/index'
import { palettes } from '@hvilina/theme'
import { CARD_OUTCOMES, TEST_CARDS } from '../testCards'
import texts, { type FormTexts } from './texts'

type FieldName = 'number' | 'expiry' | 'code'

const fault = (text: FormTexts, name: FieldName | 'form'): string => `<p id="${name}-fault" role="alert" hidden>${text.faults[name]}</p>`

// Autofill is off, so that a browser offers nobody's real card.
const field = (text: FormTexts, name: FieldName, placeholder: string): string => `
  <div class="${name}">
    <label for="${name}">${text[name]}</label>
    <input id="${name}" name="${name}" placeholder="${placeholder}" inputmode="numeric" autocomplete="off">
    ${fault(text, name)}
  </div>`

const testCards = (text: FormTexts): string => CARD_OUTCOMES.map((outcome) => `
  <button type="button" value="${TEST_CARDS[outcome].number}" class="${outcome}">
    <b>${TEST_CARDS[outcome].number}</b> ${text.outcomes[outcome]}
  </button>`).join('')

const formPage = ({ language, theme }: FormRequest): string => {
  const text = texts[language]
  const colours = Object.entries(palettes[theme]).map(([name, colour]) => `--${name}: ${colour}`).join('; ')
  return `<!doctype html>
    <html lang="${language}" style="color-scheme: ${theme}; ${colours}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${text.title}</title>
    <link rel="stylesheet" href="/form.css">
    <form>
      ${field(text, 'number', '0000 0000 0000 0000')}${field(text, 'expiry', text.expiryHint)}${field(text, 'code', '000')}
      ${fault(text, 'form')}
      <button>${text.submit}</button>
    </form>
    <fieldset><legend>${text.testCards}</legend>${testCards(text)}</fieldset>
    <script src="/form.js"></script>`
}

export default formPage
