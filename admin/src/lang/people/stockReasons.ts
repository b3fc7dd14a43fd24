import type { Language } from '@hvilina/types'
import { localise } from '@/utils/language'

const labels = localise({
  en: { UNREADABLE: 'Licence unreadable', SELFIE: 'Selfie doesn\'t match', DETAILS: 'Details differ', INVALID: 'Licence not valid', TAKEN: 'Second account' },
  ru: { UNREADABLE: 'Права не читаются', SELFIE: 'Селфи не подходит', DETAILS: 'Данные расходятся', INVALID: 'Права недействительны', TAKEN: 'Второй аккаунт' },
})

/** The usual reasons for a rejection, in every language that an applicant may read. */
const STOCK_REASONS: Record<'label' | Language, string>[] = [
  {
    label: labels.UNREADABLE,
    en: 'We can’t read the licence. Photograph the whole card in good light, without glare.',
    ru: 'Права не удаётся прочитать. Сфотографируйте их целиком, при хорошем свете и без бликов.',
    be: 'Правы не ўдаецца прачытаць. Сфатаграфуйце іх цалкам, пры добрым святле і без блікаў.',
  },
  {
    label: labels.SELFIE,
    en: 'We can’t match the selfie to the licence. Take it with your whole face in view.',
    ru: 'Не удаётся сверить селфи с правами. Сделайте снимок так, чтобы лицо было видно целиком.',
    be: 'Не ўдаецца зверыць сэлфі з правамі. Зрабіце здымак так, каб твар быў бачны цалкам.',
  },
  {
    label: labels.DETAILS,
    en: 'The details differ from the licence. Enter them exactly as they stand on it.',
    ru: 'Данные расходятся с правами. Введите их точно так, как в документе.',
    be: 'Даныя разыходзяцца з правамі. Увядзіце іх дакладна так, як у дакуменце.',
  },
  {
    label: labels.INVALID,
    en: 'The licence has expired, or does not cover category B.',
    ru: 'Срок действия прав истёк или в них нет категории B.',
    be: 'Тэрмін дзеяння правоў скончыўся або ў іх няма катэгорыі B.',
  },
  {
    label: labels.TAKEN,
    en: 'This licence already has an account. Sign in with its phone number, or call support.',
    ru: 'На эти права уже есть аккаунт. Войдите с его номером телефона или позвоните в поддержку.',
    be: 'На гэтыя правы ўжо ёсць акаўнт. Увайдзіце з яго нумарам тэлефона або патэлефануйце ў падтрымку.',
  },
]

export default STOCK_REASONS
