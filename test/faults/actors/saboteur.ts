import { setTimeout as sleep } from 'node:timers/promises'

/** Kills backends and cuts connections, at random moments that are spread evenly over the rentals of the plan. */
export const sabotage = ({ tally, randomFor, backends, databaseProxy, brokerProxy }, plan) => {
  const repeat = async (fault, strike) => {
    const random = randomFor(fault)
    while (!tally.isDone()) {
      const isDue = tally.diaries.length / plan.rentals >= (tally.faults[fault] + 0.2) / plan.faultsOfEachKind
      await sleep(random.between(0, isDue ? 1000 : 100))
      if (isDue) {
        await strike(() => tally.fault(fault), random.between(0, 300))
      }
    }
  }

  return Promise.all([
    repeat('backend killed', (count) => backends.killOne().then(count)),
    repeat('database connections cut', (count, ms) => databaseProxy.cut(ms).then(count)),
    repeat('database cut between a commit and its answer', (count) => databaseProxy.cutAfter('commit\0', count)),
    repeat('broker connections cut', (count, ms) => brokerProxy.cut(ms).then(count)),
  ])
}
