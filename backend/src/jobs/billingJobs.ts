import { MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import * as ChargeService from '../services/billing/ChargeService'
import * as DebtService from '../services/billing/DebtService'
import * as RefundService from '../services/billing/RefundService'
import type { Job } from './job'

const billingJobs: Job[] = [
  { name: 'unanswered charges', everyMs: 5 * SECOND_MS, run: ChargeService.collectUnanswered },
  { name: 'unanswered refunds', everyMs: 5 * SECOND_MS, run: RefundService.sendUnanswered },
  { name: 'debt retries', everyMs: MINUTE_MS, run: DebtService.retryDue },
]

export default billingJobs
