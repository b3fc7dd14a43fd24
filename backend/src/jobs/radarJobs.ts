import { SECOND_MS } from '@hvilina/rules'
import * as RadarService from '../services/radar/RadarService'
import type { Job } from './job'

const radarJobs: Job[] = [{ name: 'radar', everyMs: 5 * SECOND_MS, run: RadarService.sweep }]

export default radarJobs
