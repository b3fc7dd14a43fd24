import accountJobs from './accountJobs'
import billingJobs from './billingJobs'
import type { Job } from './job'
import radarJobs from './radarJobs'
import rentalJobs from './rentalJobs'
import staffJobs from './staffJobs'

/** Causes before their consequences: a deadline opens a charge, and a charge raises a notice. */
const jobs: Job[] = [...rentalJobs, ...billingJobs, ...radarJobs, ...accountJobs, ...staffJobs]

export default jobs
