import type { Job } from './job'

const accountJobs: Job[] = []

export default accountJobs
