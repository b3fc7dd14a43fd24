const menu = {
  title: 'Menu',
  pitch: 'A car by the minute',
  pitchText: 'Fuel, parking and insurance are included. No deposit.',
  profile: 'Profile',
  register: 'Finish registration',
  registerText: 'Add your licence to start driving.',
  application: 'Application status',
  history: 'History',
  cards: 'Payment cards',
  bonuses: 'Bonuses',
  inbox: 'Notifications',
  unread: { one: '%{count} new', other: '%{count} new' },
  tariffs: 'Tariffs & Pass',
  help: 'Help',
} as const

export default menu
