import accounts from './accounts'
import billing from './billing'
import fleet from './fleet'
import longHistory from './longHistory'
import radar from './radar'
import rentals from './rentals'
import staff from './staff'
import support from './support'
import upkeep from './upkeep'

/** SQL scripts, run in the order of their names. A released one never changes: add another. */
const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-staff': staff,
  '003-fleet': fleet,
  '004-rentals': rentals,
  '005-billing': billing,
  '006-upkeep': upkeep,
  '007-support': support,
  '008-radar': radar,
  '009-long-history': longHistory,
}

export default migrations
