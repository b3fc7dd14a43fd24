import account from './en/account'
import billing from './en/billing'
import car from './en/car'
import common from './en/common'
import disputes from './en/disputes'
import map from './en/map'
import menu from './en/menu'
import ride from './en/ride'
import signIn from './en/signIn'

const en = { account, billing, car, common, disputes, map, menu, ride, signIn }

export default en
