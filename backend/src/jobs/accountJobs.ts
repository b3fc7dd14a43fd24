import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import * as PhotoService from '../services/accounts/PhotoService'
import * as RetentionService from '../services/accounts/RetentionService'
import * as SmsOutboxService from '../services/accounts/SmsOutboxService'
import type { Job } from './job'

const accountJobs: Job[] = [
  { name: 'text notices', everyMs: 10 * SECOND_MS, run: SmsOutboxService.sendDue },
  { name: 'forget stale account data', everyMs: HOUR_MS, run: RetentionService.forgetStale },
  { name: 'sweep photos', everyMs: MINUTE_MS, run: PhotoService.sweepOwnerless },
]

export default accountJobs
