import * as RentalService from './RentalService'

/** The server's time, whatever the phone's clock is set to. */
export const serverNow = (): number => Date.now() + (RentalService.lastKnown()?.clockOffsetMs ?? 0)
