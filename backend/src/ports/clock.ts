/** The time that prices and deadlines go by. Time-outs and the age of caches run on real time instead. */
export interface Clock {
  now: () => Date
}
