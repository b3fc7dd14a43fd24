import type { Language } from '@hvilina/types'

const en = {
  numberLocale: 'en-GB',
  day: 'd',
  hour: 'h',
  minute: 'min',
  km: 'km',
  metre: 'm',
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
}

// Chromium's Intl has no Belarusian, so the months stand here and numbers borrow the Russian form, which is the same.
const units: Record<Language, typeof en> = {
  en,
  ru: {
    numberLocale: 'ru',
    day: 'д',
    hour: 'ч',
    minute: 'мин',
    km: 'км',
    metre: 'м',
    months: ['янв', 'фев', 'мар', 'апр', 'мая', 'июн', 'июл', 'авг', 'сен', 'окт', 'ноя', 'дек'],
  },
  be: {
    numberLocale: 'ru',
    day: 'дз',
    hour: 'гадз',
    minute: 'хв',
    km: 'км',
    metre: 'м',
    months: ['сту', 'лют', 'сак', 'кра', 'мая', 'чэр', 'ліп', 'жні', 'вер', 'кас', 'ліс', 'сне'],
  },
}

export default units
