import account from './ru/account'
import billing from './ru/billing'
import car from './ru/car'
import common from './ru/common'
import disputes from './ru/disputes'
import map from './ru/map'
import menu from './ru/menu'
import ride from './ru/ride'
import signIn from './ru/signIn'
import type en from './en'
import type { Translation } from './translation'

const ru: Translation<typeof en> = { account, billing, car, common, disputes, map, menu, ride, signIn }

export default ru
