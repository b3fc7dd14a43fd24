import type { AuditQuery, AuditSubject, Page } from '@hvilina/types'
import { type Expression, type Insertable, type Selectable, sql } from 'kysely'
import type { Db, Tables } from '../database'
import { listPage, withinPeriod } from '../lists'

type NewEntry = Pick<Insertable<Tables['auditLog']>, 'at' | 'operatorId' | 'action' | 'reason' | 'details'>

const driverOf = (db: Db, { kind, id }: AuditSubject): Expression<string | null> | string | null => {
  if (kind === 'rental') {
    return db.selectFrom('rentals').select('userId').where('id', '=', id).$asScalar()
  }
  return kind === 'driver' ? id : null
}

export const insert = (db: Db, entry: NewEntry, subject?: AuditSubject): Promise<unknown> => db
  .insertInto('auditLog')
  .values({ ...entry, subjectKind: subject?.kind, subjectId: subject?.id, userId: subject && driverOf(db, subject) })
  .execute()

export type ListedEntry = Selectable<Tables['auditLog']> & { operatorName: string | null, label: string | null }

const SUBJECT_LABEL = sql<string | null>`CASE subject_kind
  WHEN 'driver' THEN (SELECT coalesce(full_name, phone) FROM users WHERE id = subject_id)
  WHEN 'rental' THEN (SELECT number::text FROM rentals WHERE id = subject_id)
  WHEN 'car' THEN (SELECT plate FROM cars WHERE id = subject_id)
  WHEN 'operator' THEN (SELECT name FROM operators WHERE id = subject_id)
END`

export const list = (db: Db, query: AuditQuery, timeZone: string): Promise<Page<ListedEntry>> => listPage(
  db.selectFrom('auditLog')
    .leftJoin('operators', 'operators.id', 'operatorId')
    .selectAll('auditLog')
    .select(['operators.name as operatorName', SUBJECT_LABEL.as('label')])
    .where((where) => where.and({ operatorId: query.operatorId, subjectId: query.subjectId, action: query.action }))
    .where(withinPeriod('at', query, timeZone)),
  query,
  { at: ['at', 'auditLog.id'] },
)
