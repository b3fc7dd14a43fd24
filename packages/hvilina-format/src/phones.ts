import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/mobile/es6'

/** A mobile number of the region in E.164, however it was typed, or null if it is none. */
export const parsePhone = (typed: string, region: string): string | null => {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: region as CountryCode, extract: false })
  return phone?.isValid() && phone.country === region && !phone.ext ? phone.number : null
}

/** An E.164 number as people read it. */
export const formatPhone = (phone: string): string => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
