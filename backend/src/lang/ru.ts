import { accounts } from './ru/accounts'
import { billing } from './ru/billing'
import { common } from './ru/common'
import { radar } from './ru/radar'
import { rentals } from './ru/rentals'
import { staff } from './ru/staff'
import { support } from './ru/support'
import { upkeep } from './ru/upkeep'

export const ru = { ...accounts, ...billing, ...common, ...radar, ...rentals, ...staff, ...support, ...upkeep }
