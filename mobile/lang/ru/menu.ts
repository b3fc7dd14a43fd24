import type en from '../en/menu'
import type { Translation } from '../translation'

const menu: Translation<typeof en> = {
  title: 'Меню',
  pitch: 'Поминутная аренда машин',
  pitchText: 'Топливо, парковка и страховка включены. Без залога.',
  profile: 'Профиль',
  register: 'Завершить регистрацию',
  registerText: 'Добавьте права, чтобы начать ездить.',
  application: 'Статус заявки',
  history: 'История',
  cards: 'Банковские карты',
  bonuses: 'Бонусы',
  inbox: 'Уведомления',
  unread: { one: '%{count} новое', few: '%{count} новых', many: '%{count} новых' },
  tariffs: 'Тарифы и Pass',
  help: 'Помощь',
}

export default menu
