import { HOUR_MS } from '@hvilina/rules'
import * as OperatorSessionService from '../services/staff/OperatorSessionService'
import type { Job } from './job'

const staffJobs: Job[] = [{ name: 'forget expired operator sessions', everyMs: HOUR_MS, run: OperatorSessionService.sweep }]

export default staffJobs
