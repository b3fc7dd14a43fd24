import { CSRF_HEADER, DUTIES, type Duty, holdsDuty, OFFICE_COOKIE, type Operator, UNATTENDED_HEADER } from '@hvilina/types'
import * as OperatorSessionService from '../services/staff/OperatorSessionService'
import AppError from '../utils/AppError'
import { readCookie } from './cookies'
import type { Guard } from './guards'

/** Lets in a signed-in operator whose role holds the duty. */
const staff = (duty: Duty): Guard<Operator> => ({
  admits: `staff: ${DUTIES[duty].join(', ')}`,
  scheme: 'officeSession',
  identify: async (ctx, req) => {
    const operator = await OperatorSessionService.resume(ctx, await readCookie(req, OFFICE_COOKIE), !req.get(UNATTENDED_HEADER))
    if (!operator) {
      throw new AppError('not_signed_in')
    }
    const forged = req.method !== 'GET' && !req.get(CSRF_HEADER)
    if (forged || !holdsDuty(operator.role, duty)) {
      throw new AppError('forbidden')
    }
    return operator
  },
})

export default staff
