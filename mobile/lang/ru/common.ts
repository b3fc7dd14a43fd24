import type en from '../en/common'
import type { Translation } from '../translation'

const common: Translation<typeof en> = {
  back: 'Назад',
  close: 'Закрыть',
  dismiss: 'Убрать окно',
  cancel: 'Отмена',
  done: 'Готово',
  retry: 'Повторить',
  more: 'Показать ещё',
  loading: 'Загрузка',
  language: 'Язык',
  openSettings: 'Открыть настройки',
  offline: 'Нет сети',
  offlineNotice: 'Нет сети. Данные могли устареть.',
  stale: 'Не удалось обновить. Данные могли устареть.',
  needsConnection: 'Для этого нужна связь.',
  notLoaded: 'Не удалось загрузить',
  failure: {
    unreachable: 'Нет связи с Hvilina. Проверьте интернет и повторите.',
    timeout: 'Сервер долго не отвечает. Попробуйте ещё раз.',
    no_position: 'Не удаётся определить, где вы. Включите геолокацию, выйдите на открытое место и повторите.',
    unreadable_photo: 'Этот файл не открывается как фото. Выберите JPEG или PNG.',
    unknown: 'Что-то пошло не так. Попробуйте ещё раз.',
  },
  photo: {
    add: '%{label}: добавить фото',
    replace: '%{label}: фото отправлено. Заменить',
    sending: '%{label}: фото отправляется',
    resend: '%{label}: отправить ещё раз',
    notSent: 'Не отправлено. Повторить',
    another: 'Другое фото',
    take: 'Сделать снимок',
    noCamera: 'У Hvilina нет доступа к камере',
    allowCamera: 'Разрешите доступ к камере в настройках, чтобы сделать снимок.',
  },
}

export default common
