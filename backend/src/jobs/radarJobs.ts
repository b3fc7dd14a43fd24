import type { Job } from './job'

const radarJobs: Job[] = []

export default radarJobs
