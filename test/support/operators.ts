import { createTestOperator } from '@hvilina/dev/seed/operators'
import { CSRF_HEADER, OFFICE_COOKIE, type Role } from '@hvilina/types'

export const officeHeaders = (token: string) => ({ Cookie: `${OFFICE_COOKIE}=${token}`, [CSRF_HEADER]: '1' })

/** A new operator, and an API client signed in as them. */
export const newOperator = async (world, role: Role = 'admin') => {
  const operator = await createTestOperator(world.ctx, role)
  return {
    ...operator,
    ...world.clientWith(officeHeaders(operator.token)),
    /** What they have put on record, oldest first. */
    deeds: () => world.db.selectFrom('auditLog').selectAll().where('operatorId', '=', operator.id).orderBy('id').execute(),
  }
}
