import newId from '../../utils/newId'
import type { Db } from '../database'
import type { AlertKind } from './tables'

interface Alert {
  kind: AlertKind
  carId: string
  rentalId: string | null
}

/** Does nothing while the same alert is open. */
export const raise = (db: Db, alert: Alert, createdAt: Date): Promise<unknown> =>
  db.insertInto('alerts').values({ ...alert, id: newId(), createdAt }).onConflict((on) => on.doNothing()).execute()

export const closeOfRental = (db: Db, rentalId: string, kinds: AlertKind[], closedAt: Date): Promise<unknown> => db
  .updateTable('alerts')
  .set({ closedAt })
  .where('kind', 'in', kinds)
  .where('rentalId', '=', rentalId)
  .where('closedAt', 'is', null)
  .execute()
