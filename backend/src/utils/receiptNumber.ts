/** The number of a receipt or a credit note, as it is printed. */
const receiptNumber = (number: number): string => String(number).padStart(8, '0')

export default receiptNumber
