import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@hvilina/rules'
import { fleetApi } from '@hvilina/types'
import { moneyFaults } from '../support/money'
import { officeHeaders } from '../support/operators'
import { createClient, keepTrying } from './actors/client'
import { createDriver } from './actors/driver'
import { sabotage } from './actors/saboteur'
import { createStaff } from './actors/staff'
import { billBreaches } from './checks/bills'
import { breachesOf, INVARIANTS, NOTHING_STUCK } from './checks/invariants'
import { lostPhotos, wrongCarsOnTheMap } from './checks/outside'
import { figuresOf } from './figures'
import { withRig } from './rig/withRig'
import { createRounds } from './rounds'
import { createTally } from './tally'

/** Does `chore` again and again for as long as `work` takes. */
const meanwhile = async (work, everyMs, chore) => {
  const finished = work.then(() => true, () => true)
  while (!await Promise.race([finished, sleep(everyMs, false, { ref: false })])) {
    await chore()
  }
}

const live = async (rig, plan) => {
  const { db, clock, tally, fleet, backends } = rig
  const support = createClient(backends, officeHeaders(rig.operator.token))
  const run = { ...rig, support, rounds: createRounds(rig), tariffs: await support(fleetApi.tariffs) }
  const drivers = rig.drivers.map((account) => createDriver(run, account))
  const staff = createStaff(run)

  await keepTrying(async () => {
    fleet.passTime()
    return (await support(fleetApi.cars)).length >= drivers.length
  })
  const lives = [staff, ...drivers].map((actor) => run.rounds.join(() => actor.live().catch(tally.strand)))
  await Promise.all([sabotage(rig, plan), ...lives])

  // The faults are over: minutes pass, staff lock the cars that were left open, and debtors pay.
  await keepTrying(async () => {
    clock.advance(MINUTE_MS)
    fleet.passTime()
    backends.calm()
    await Promise.all([staff.lockOpenCars(), ...drivers.map((driver) => driver.settleUp())])
    return tally.isAbandoned() || (await breachesOf(db, NOTHING_STUCK)).length === 0
  }).catch(async (error) => [error.message, ...await breachesOf(db, NOTHING_STUCK)].forEach(tally.breach))
}

/** Runs rentals under faults until `plan` is fulfilled. Resolves to the figures, and a line for each breach. */
export const runFaults = (plan, onProgress = (_tally) => {}) => withRig(plan, createTally(plan), async (rig) => {
  const { db, tally, fleet } = rig
  const note = async (...checks) => (await Promise.all(checks)).flat().forEach(tally.breach)
  const living = live(rig, plan)
  await Promise.all([
    living,
    meanwhile(living, 100, () => Promise.all([fleet.expireCommands(db), note(wrongCarsOnTheMap(rig))])),
    meanwhile(living, 5000, () => note(breachesOf(db, INVARIANTS))),
    meanwhile(living, 30_000, () => onProgress(tally)),
  ])
  await note(breachesOf(db, INVARIANTS), wrongCarsOnTheMap(rig), billBreaches(rig), moneyFaults(rig), lostPhotos(rig))
  return { ...await figuresOf(rig), breaches: tally.breaches }
})
