import type en from '../en/menu'
import type { Translation } from '../translation'

const menu: Translation<typeof en> = {
  title: 'Меню',
  pitch: 'Машына на хвіліны',
  pitchText: 'Паліва, паркоўка і страхоўка ўключаны. Без закладу.',
  profile: 'Профіль',
  register: 'Скончыць рэгістрацыю',
  registerText: 'Дадайце пасведчанне, каб пачаць ездзіць.',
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
