import { accounts } from './en/accounts'
import { billing } from './en/billing'
import { common } from './en/common'
import { radar } from './en/radar'
import { rentals } from './en/rentals'
import { staff } from './en/staff'
import { support } from './en/support'
import { upkeep } from './en/upkeep'

export const en = { ...accounts, ...billing, ...common, ...radar, ...rentals, ...staff, ...support, ...upkeep }
