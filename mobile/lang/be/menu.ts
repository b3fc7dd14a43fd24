import type en from '../en/menu'
import type { Translation } from '../translation'

const menu: Translation<typeof en> = {
  title: 'Меню',
  pitch: 'Пахвілінная арэнда машын',
  pitchText: 'Паліва, паркоўка і страхоўка ўключаны. Без закладу.',
  profile: 'Профіль',
  register: 'Скончыць рэгістрацыю',
  registerText: 'Дадайце правы, каб пачаць ездзіць.',
  application: 'Статус заяўкі',
  history: 'Гісторыя',
  cards: 'Банкаўскія карткі',
  bonuses: 'Бонусы',
  inbox: 'Апавяшчэнні',
  unread: { one: '%{count} новае', few: '%{count} новыя', many: '%{count} новых' },
  tariffs: 'Тарыфы і Pass',
  help: 'Дапамога',
}

export default menu
