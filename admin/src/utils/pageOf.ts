import type { AuditSubject } from '@hvilina/types'

/** The address of the page that tells of a driver, a rental, a car or an operator. */
const pageOf = ({ kind, id }: AuditSubject): string =>
  ({ driver: `/drivers/${id}`, rental: `/rentals/${id}`, car: `/fleet/${id}`, operator: '/staff' })[kind]

export default pageOf
