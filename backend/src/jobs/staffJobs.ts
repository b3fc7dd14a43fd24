import type { Job } from './job'

const staffJobs: Job[] = []

export default staffJobs
