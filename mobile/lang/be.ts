import account from './be/account'
import billing from './be/billing'
import car from './be/car'
import common from './be/common'
import disputes from './be/disputes'
import map from './be/map'
import menu from './be/menu'
import ride from './be/ride'
import signIn from './be/signIn'
import type en from './en'
import type { Translation } from './translation'

const be: Translation<typeof en> = { account, billing, car, common, disputes, map, menu, ride, signIn }

export default be
