import { sql } from 'kysely'
import type { Db } from '../database'
import type { CarRow } from '../fleet/tables'

const PUBLISHED = ['id', 'rentalCount', 'class', 'model', 'lat', 'lng', 'fuelPct', 'fullRangeKm'] as const

export const listFreeCars = (db: Db): Promise<Pick<CarRow, typeof PUBLISHED[number]>[]> =>
  db.selectFrom('cars').select(PUBLISHED).where('state', '=', 'free').execute()

export const listModels = (db: Db): Promise<Pick<CarRow, 'class' | 'model' | 'fullRangeKm'>[]> => db.selectFrom('cars')
  .select(({ fn }) => ['class', 'model', fn.max('fullRangeKm').as('fullRangeKm')])
  .where('hold', 'is distinct from', 'retired')
  .groupBy(['class', 'model'])
  .orderBy(sql`class, model`)
  .execute()
