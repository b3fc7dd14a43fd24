import { billOf, meterEvent, MINUTE_MS } from '@hvilina/rules'
import type { FixPrice, Tariff } from '@hvilina/types/driver'

export interface TripPlan {
  driveMin: number
  parkMin: number
  insured: boolean
  /** The Fix price, where the plan has a destination. */
  fix: FixPrice | null
  /** The driver's own, in this class. */
  passMinutes: number
}

/**
 * What a planned trip would cost on a tariff: it is billed as if it had happened.
 * Fix has no price without a destination, and the Pass tariff includes the Pass where the driver has yet to buy one.
 */
export const estimate = (tariff: Tariff, { driveMin, parkMin, insured, fix, passMinutes }: TripPlan): number | null => {
  if (tariff.kind === 'fix' && !fix) {
    return null
  }
  const buysPass = tariff.kind === 'pass' && passMinutes === 0
  const meter = {
    terms: { ...tariff, fix: tariff.kind === 'fix' ? fix : null },
    passMinutes: buysPass ? tariff.passMinutes ?? 0 : passMinutes,
    events: [
      meterEvent('booked', 0),
      ...(insured ? [meterEvent('insured', 0)] : []),
      meterEvent('driving', 0),
      meterEvent('parked', driveMin * MINUTE_MS),
    ],
  }
  return billOf(meter, (driveMin + parkMin) * MINUTE_MS).costTotal + (buysPass ? tariff.passPrice ?? 0 : 0)
}
