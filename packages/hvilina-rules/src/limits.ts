/** Every number of the product's rules. The suffix of a name is its unit; money is kopecks. */
export const LIMITS = {
  minAgeYears: 19,
  /** A licence must be older than this. */
  licenceDays: 365,
  licenceMinLength: 6,
  licenceMaxLength: 12,
  photoEdgePx: 1600,
  signInCodeDigits: 6,

  paidWaitMin: 20,
  inspectionPauseMin: 5,
  arrivalM: 50,
  /** A driver who let one car go this often within the window must wait before booking it again. */
  letGoCount: 2,
  letGoWindowMin: 60,
  letGoCooldownMin: 30,
  /** How long before free waiting ends, and before auto-cancel, the driver is told. */
  waitReminderMin: 3,
  parkedReminderMin: 120,

  commandTimeoutMs: 15_000,
  commandRetries: 3,
  fairMeterM: 50,
  problemMin: 5,
  problemM: 100,
  /** How soon after the report the trip must end for the report to count. */
  problemEndMin: 10,
  /** From this report in a week on, an operator decides. */
  problemReviewCount: 3,

  fixShortestMin: 10,
  fixRoadFactor: 1.4,
  fixSpeedKmh: 25,
  fixSpareMin: 5,
  fixQuoteMin: 5,
  fixOverrunPct: 30,
  fixPinM: 500,

  bonusSharePct: 50,
  welcomeBonus: 1000,
  loyaltyPct: 5,
  loyaltyTrips: 10,
  loyaltyDays: 30,
  debtRetryDays: [1, 3, 7],
  /** A fine is taken from the card at once, so a slip of the decimal point must not get through. */
  largestFine: 100_000,
  /** A Pass that gets minutes back stays valid for at least this long. */
  returnedPassDays: 7,

  refuelBelowPct: 30,
  /** The rise of the fuel level, in points, that counts as refuelling. */
  refuelRisePct: 20,
  refuelBonus: 300,
  radarM: 500,
  radarMin: 60,

  silentMin: 15,
  lowFuelPct: 10,
  fastestKmh: 250,
  /** How far a position may be off without the car having moved. */
  gpsNoiseM: 150,
} as const
