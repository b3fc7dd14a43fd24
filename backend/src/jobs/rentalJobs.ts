import { HOUR_MS, SECOND_MS } from '@hvilina/rules'
import * as VerdictService from '../services/cars/VerdictService'
import * as DeadlineService from '../services/rentals/DeadlineService'
import * as RetentionService from '../services/rentals/RetentionService'
import type { Job } from './job'

const rentalJobs: Job[] = [
  { name: 'overdue commands', everyMs: SECOND_MS, run: VerdictService.giveUpOverdue },
  { name: 'rental deadlines', everyMs: SECOND_MS, run: DeadlineService.keepDue },
  { name: 'old quotes, tracks and commands', everyMs: HOUR_MS, run: RetentionService.forgetOld },
]

export default rentalJobs
