import { accounts } from './be/accounts'
import { billing } from './be/billing'
import { common } from './be/common'
import { radar } from './be/radar'
import { rentals } from './be/rentals'
import { staff } from './be/staff'
import { support } from './be/support'
import { upkeep } from './be/upkeep'

export const be = { ...accounts, ...billing, ...common, ...radar, ...rentals, ...staff, ...support, ...upkeep }
