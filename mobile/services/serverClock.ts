/** Smaller changes are the network's jitter, and would make a timer stutter. */
const TOLERANCE_MS = 500

let offsetMs = 0

/** The server's time, whatever the phone's clock is set to. */
export const serverNow = (): number => Date.now() + offsetMs

export const syncClock = (serverTime: string): void => {
  const drift = Date.parse(serverTime) - serverNow()
  if (Math.abs(drift) > TOLERANCE_MS) {
    offsetMs += drift
  }
}
