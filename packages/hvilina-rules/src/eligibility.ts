import type { PersonalDetails } from '@hvilina/types'
import { LIMITS } from './limits'
import { DAY_MS } from './time'

/** An earlier birth date is a slip of the finger. */
export const EARLIEST_BIRTH_DATE = '1900-01-01'

type ApplicationFault
  = 'bad_name' | 'bad_birth_date' | 'too_young' | 'bad_licence_number' | 'issued_before_birth' | 'too_little_experience'

const monthOf = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))

/** Whole months between two plain dates. */
export const monthsBetween = (from: string, to: string): number => monthOf(to) - monthOf(from) - (to.slice(8) < from.slice(8) ? 1 : 0)

/** From 29 February, a common year is complete on 1 March. */
export const yearsBetween = (from: string, to: string): number => Math.floor(monthsBetween(from, to) / 12)

const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS

const LICENCE_NUMBER = new RegExp(`^[\\p{L}\\d]{${LIMITS.licenceMinLength},${LIMITS.licenceMaxLength}}$`, 'u')

const birthFault = (birthDate: string, today: string): ApplicationFault | null => {
  if (birthDate < EARLIEST_BIRTH_DATE) {
    return 'bad_birth_date'
  }
  return yearsBetween(birthDate, today) >= LIMITS.minAgeYears ? null : 'too_young'
}

const issueFault = ({ birthDate, licenceIssued }: PersonalDetails, today: string): ApplicationFault | null => {
  if (licenceIssued < birthDate) {
    return 'issued_before_birth'
  }
  return daysBetween(licenceIssued, today) > LIMITS.licenceDays ? null : 'too_little_experience'
}

/** What is wrong with each field, on today's date in the capital. The form and the server both ask here. */
export const applicationFaults = (details: PersonalDetails, today: string): Record<keyof PersonalDetails, ApplicationFault | null> => ({
  fullName: /\p{L}{2}/u.test(details.fullName) ? null : 'bad_name',
  birthDate: birthFault(details.birthDate, today),
  licenceNumber: LICENCE_NUMBER.test(details.licenceNumber.replace(/[\s\p{Pd}]/gu, '')) ? null : 'bad_licence_number',
  licenceIssued: issueFault(details, today),
})
