import type en from '../en/common'
import type { Translation } from '../translation'

const common: Translation<typeof en> = {
  back: 'Назад',
  close: 'Закрыць',
  dismiss: 'Прыбраць акно',
  cancel: 'Скасаваць',
  done: 'Гатова',
  retry: 'Паўтарыць',
  more: 'Паказаць яшчэ',
  loading: 'Загрузка',
  language: 'Мова',
  openSettings: 'Адкрыць налады',
  offline: 'Няма сеткі',
  offlineNotice: 'Няма сеткі. Звесткі маглі састарэць.',
  stale: 'Не ўдалося абнавіць. Звесткі маглі састарэць.',
  needsConnection: 'Для гэтага патрэбна сувязь.',
  notLoaded: 'Не ўдалося загрузіць',
  failure: {
    unreachable: 'Няма сувязі з Hvilina. Праверце інтэрнэт і паўтарыце.',
    timeout: 'Сервер доўга не адказвае. Паспрабуйце яшчэ раз.',
    no_position: 'Не ўдаецца вызначыць, дзе вы. Уключыце геалакацыю, выйдзіце на адкрытае месца і паўтарыце.',
    unreadable_photo: 'Гэты файл не адкрываецца як фота. Выберыце JPEG або PNG.',
    unknown: 'Нешта пайшло не так. Паспрабуйце яшчэ раз.',
  },
  photo: {
    add: '%{label}: дадаць фота',
    replace: '%{label}: фота адпраўлена. Замяніць',
    sending: '%{label}: фота адпраўляецца',
    resend: '%{label}: адправіць яшчэ раз',
    notSent: 'Не адпраўлена. Паўтарыць',
    another: 'Іншае фота',
    take: 'Зрабіць здымак',
    noCamera: 'У Hvilina няма доступу да камеры',
    allowCamera: 'Дазвольце доступ да камеры ў наладах, каб зрабіць здымак.',
  },
}

export default common
