import type { AuditSubject } from '@hvilina/types'
import type { Expression, Insertable } from 'kysely'
import type { Db, Tables } from '../database'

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
