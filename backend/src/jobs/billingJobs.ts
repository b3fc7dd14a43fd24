import type { Job } from './job'

const billingJobs: Job[] = []

export default billingJobs
