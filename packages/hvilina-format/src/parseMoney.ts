// A comma separates thousands only when a decimal point follows: "1,200" alone could mean 1200 or 1.2.
const AMOUNT = /^(?<whole>\d+|\d{1,3}(?:\s\d{3})+|\d{1,3}(?:,\d{3})+(?=\.))(?:[.,](?<part>\d{1,2}))?$/

/** Kopecks from an amount as people type it (`12,5`, `1 200.50`, `79 Br`), or null if it can't be read in just one way. */
export const parseMoney = (typed: string, currencySign: string): number | null => {
  const { whole, part = '' } = AMOUNT.exec(typed.toLowerCase().replace(currencySign.toLowerCase(), ' ').trim())?.groups ?? {}
  return whole ? Number(whole.replace(/\D/g, '') + part.padEnd(2, '0')) : null
}
