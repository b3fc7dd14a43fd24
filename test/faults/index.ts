import { parseArgs } from 'node:util'
import { runFaults } from './runFaults'

const DEFAULTS = { seed: 'hvilina', drivers: '200', rentals: '5000', faults: '100' }

const options = Object.fromEntries(Object.entries(DEFAULTS).map(([name, value]) => [name, { type: 'string', default: value }]))
const { seed, drivers, rentals, faults } = parseArgs({ options }).values
const plan = { seed, drivers: Number(drivers), rentals: Number(rentals), faultsOfEachKind: Number(faults) }

console.log('The fault run:', plan)
const showProgress = (tally) => console.log(`${tally.diaries.length} of ${rentals} rentals.`, tally.breaches.at(-1) ?? 'No breach so far.')
const { breaches, ...figures } = await runFaults(plan, showProgress)
console.log(figures)
breaches.forEach((breach) => console.error(breach))
console.log(`${breaches.length} breaches in ${Math.round(process.uptime())} s`)
process.exitCode = breaches.length > 0 ? 1 : 0
