import { SECOND_MS } from '@hvilina/rules'

/** How often a page reads again what it shows of the fleet right now. A moving car reports as often. */
export const LIVE = { refetchInterval: 5 * SECOND_MS }
