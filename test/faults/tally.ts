import { TARIFF_KINDS } from '@hvilina/types'

const FAULTS = [
  'backend killed',
  'database connections cut',
  'database cut between a commit and its answer',
  'broker connections cut',
  ...['reply', 'report'].flatMap((subject) => ['late', 'doubled', 'reordered', 'lost'].map((mishap) => `car ${subject} ${mishap}`)),
  'car out of signal',
  'provider times out before it acts',
  'provider times out and still acts',
  'SMS gateway down',
  'photo store full',
]

/** What has happened so far. A run goes on until it has had all that its plan asks for, however slow the machine is. */
export const createTally = (plan) => {
  const faults = Object.fromEntries(FAULTS.map((fault) => [fault, 0]))
  const tariffs = new Set()
  /** One for each closed rental: what its driver really did. */
  const diaries = []
  const breaches: string[] = []
  let abandoned = false
  const breach = (words: string) => breaches.includes(words) || breaches.push(words)
  const isFulfilled = () => diaries.length >= plan.rentals
    && tariffs.size === TARIFF_KINDS.length
    && Object.values(faults).every((count) => count >= plan.faultsOfEachKind)

  return {
    faults,
    diaries,
    breaches,
    fault: (fault: string) => {
      faults[fault] += 1
    },
    rental: (diary) => {
      diaries.push(diary)
      tariffs.add(diary.tariff.kind)
    },
    breach,
    /** Someone could not go on, which ends the run. */
    strand: (error: Error) => {
      abandoned = true
      breach(`Stranded: ${error.message}`)
    },
    isAbandoned: () => abandoned,
    isDone: () => abandoned || isFulfilled(),
  }
}
