import type { Custody } from '@hvilina/types'
import type { SelectQueryBuilder } from 'kysely'
import type { Db, Tables } from '../database'
import { renterIn } from '../support/renters'

export type CustodyRow = Omit<Custody, 'from' | 'until'> & { startedAt: Date, releasedAt: Date | null }

const tripsOf = (db: Db, carId: string): SelectQueryBuilder<Tables, 'rentals', CustodyRow> => db.selectFrom('rentals')
  .select(['id as rentalId', 'number', 'startedAt', 'releasedAt', renterIn('rentals.userId')])
  .where('carId', '=', carId)
  .limit(1)
  .$narrowType<{ startedAt: Date }>()

export const findLastStartedBy = (db: Db, carId: string, at: Date): Promise<CustodyRow | undefined> =>
  tripsOf(db, carId).where('startedAt', '<=', at).orderBy('startedAt', 'desc').executeTakeFirst()

export const findFirstStartedAfter = (db: Db, carId: string, at: Date): Promise<CustodyRow | undefined> =>
  tripsOf(db, carId).where('startedAt', '>', at).orderBy('startedAt').executeTakeFirst()
