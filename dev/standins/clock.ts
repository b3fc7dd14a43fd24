import type { Clock } from '@hvilina/backend/ports/index'

/** A clock that can be stopped and wound on, never back. */
export interface DevClock extends Clock {
  isFrozen: () => boolean
  setFrozen: (frozen: boolean) => void
  advance: (ms: number) => void
}

export const createDevClock = (startMs: number = Date.now()): DevClock => {
  let setTo = startMs
  let runningSince: number | null = Date.now()
  const nowMs = (): number => setTo + (runningSince === null ? 0 : Date.now() - runningSince)
  return {
    now: () => new Date(nowMs()),
    isFrozen: () => runningSince === null,
    setFrozen: (frozen) => {
      setTo = nowMs()
      runningSince = frozen ? null : Date.now()
    },
    advance: (ms) => {
      setTo += ms
    },
  }
}
