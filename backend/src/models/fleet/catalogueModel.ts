import type { Place, Tariff, Zone } from '@hvilina/types'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareRow } from '../prepared'

const currentTariffs = (db: Db): SelectQueryBuilder<Tables, 'tariffs', Tariff> => db
  .selectFrom('tariffs')
  .select(['id', 'kind', 'class', 'driveRate', 'parkRate', 'dailyPrice', 'freeWaitMin', 'extInsuranceRate'])
  .select(['passPrice', 'passMinutes', 'passDays'])
  .where('retiredAt', 'is', null)

export const listTariffs = (db: Db): Promise<Tariff[]> => currentTariffs(db).orderBy('driveRate').orderBy('class').orderBy('kind').execute()

export const findTariff = prepareRow((db: Db, by: Pick<Tariff, 'id'> | Pick<Tariff, 'class' | 'kind'>) =>
  currentTariffs(db).where((where) => where.and(by)))

export const listZones = (db: Db): Promise<Zone[]> => db.selectFrom('zones').selectAll().orderBy('kind').orderBy('id').execute()

export const listPlaces = (db: Db): Promise<Place[]> => db.selectFrom('places').selectAll().orderBy(sql`names ->> 'en'`).execute()
