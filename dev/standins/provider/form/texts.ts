import type { Language } from '@hvilina/types'

const en = {
  title: 'Bank card',
  number: 'Card number',
  expiry: 'Valid until',
  expiryHint: 'MM/YY',
  code: 'Security code',
  submit: 'Link the card',
  testCards: 'This bank moves no money. Choose a test card:',
  outcomes: { ok: 'Pays every charge', declined: 'Declines every charge', lost_reply: 'Pays, and loses its first answer' },
  faults: {
    number: 'Only the test cards below work here.',
    expiry: 'Enter a future month, as MM/YY.',
    code: 'Enter the 3 digits on the back.',
    form: 'The card was not sent. Try again, or go back and open the form anew.',
  },
}

export type FormTexts = typeof en

const texts: Record<Language, FormTexts> = {
  en,
  ru: {
    title: 'Банковская карта',
    number: 'Номер карты',
    expiry: 'Срок действия',
    expiryHint: 'ММ/ГГ',
    code: 'Код CVC',
    submit: 'Привязать карту',
    testCards: 'Этот банк не списывает деньги. Выберите тестовую карту:',
    outcomes: { ok: 'Оплачивает всё', declined: 'Отклоняет всё', lost_reply: 'Оплачивает, но теряет первый ответ' },
    faults: {
      number: 'Здесь работают только тестовые карты из списка.',
      expiry: 'Введите будущий месяц: ММ/ГГ.',
      code: 'Введите 3 цифры с оборота.',
      form: 'Карта не отправлена. Повторите или вернитесь и откройте форму заново.',
    },
  },
  be: {
    title: 'Банкаўская картка',
    number: 'Нумар карткі',
    expiry: 'Тэрмін дзеяння',
    expiryHint: 'ММ/ГГ',
    code: 'Код CVC',
    submit: 'Прывязаць картку',
    testCards: 'Гэты банк не спісвае грошы. Выберыце тэставую картку:',
    outcomes: { ok: 'Аплачвае ўсё', declined: 'Адхіляе ўсё', lost_reply: 'Аплачвае, але губляе першы адказ' },
    faults: {
      number: 'Тут працуюць толькі тэставыя карткі са спіса.',
      expiry: 'Увядзіце будучы месяц: ММ/ГГ.',
      code: 'Увядзіце 3 лічбы з адвароту.',
      form: 'Картка не адпраўлена. Паўтарыце або вярніцеся і адкрыйце форму нанова.',
    },
  },
}

export default texts
