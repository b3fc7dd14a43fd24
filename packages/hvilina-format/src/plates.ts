const CYRILLIC = 'АВЕІКМНОРСТУХ'
const LATIN = 'ABEIKMHOPCTYX'

/** What is equal between two spellings of one plate: no spaces or hyphens, upper case, and Latin for Cyrillic look-alikes. */
export const plateKey = (typed: string): string =>
  [...typed.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '')].map((letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter).join('')

/** A Belarusian plate as it is printed, `4127 KM-7`. Any other is only tidied. */
export const formatPlate = (typed: string): string => {
  const parts = /^([\dE]\d{3})([A-Z]{2})(\d)$/.exec(plateKey(typed))
  return parts ? `${parts[1]} ${parts[2]}-${parts[3]}` : typed.trim().toUpperCase().replace(/\s+/g, ' ')
}
