import type en from '../en/disputes'
import type { Translation } from '../translation'

const disputes: Translation<typeof en> = {
  title: 'Зварот',
  about: 'Пра што зварот',
  trip: 'Паездка',
  question: 'Што пайшло не так?',
  example: 'Раскажыце, што і калі адбылося',
  promise: 'Мы зверым усё з данымі машыны. Калі спісалі лішняе, вернем розніцу тым жа спосабам, якім вы плацілі.',
  writeFirst: 'Спачатку апішыце, што здарылася.',
  send: 'Адправіць у падтрымку',
  again: 'Напісаць яшчэ раз',
  waiting: 'На праверцы',
  answered: 'Ёсць адказ',
  willTell: 'Падтрымка атрымала зварот. Мы паведамім, калі будзе адказ.',
  unchanged: 'Сума засталася ранейшай.',
  from: { you: 'Вы', support: 'Падтрымка' },
}

export default disputes
