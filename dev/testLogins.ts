// Every test login is here. The people are made up, and exist only in a database that the dev stack seeded.

/** Sign in with the number; the code arrives in the dev console's SMS inbox. */
export const TEST_DRIVERS = [
  { phone: '+375291000001', fullName: 'Alesia Kavalenka', card: 'ok', bonusBalance: 1000, note: 'Ready to ride' },
  { phone: '+375291000002', fullName: 'Maksim Novik', card: 'none', bonusBalance: 0, note: 'No card yet' },
  { phone: '+375291000003', fullName: 'Volha Zhuk', card: 'declined', bonusBalance: 0, note: 'A card that declines' },
] as const

/** The numbers of the drivers who ride by themselves begin so. */
export const SIMULATED_PHONE_PREFIX = '+37525900'
