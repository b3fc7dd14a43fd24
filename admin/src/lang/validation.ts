import { counted, localise } from '@/utils/language'

export const strings = localise({
  en: {
    REQUIRED: 'Fill this in.',
    HALF_TYPED: 'A part of this date is missing, or there is no such day.',
    NOT_VALID: 'This is not in the expected form.',
    NOT_AN_EMAIL: 'Type an address such as name@example.com.',
    NOT_A_NUMBER: 'Type a number.',
    NOT_WHOLE: 'Type a whole number.',
    NOT_AN_AMOUNT: 'Type an amount such as 12.50, with at most two decimals.',
    AMOUNT_TOO_SMALL: 'This amount is too small.',
    AMOUNT_TOO_BIG: 'This amount is too large.',
    TOO_SHORT: (least: number) => `At least ${counted(least, 'character', 'characters')}.`,
    TOO_LONG: (most: number) => `At most ${counted(most, 'character', 'characters')}.`,
    TOO_SMALL: (least: number) => `At least ${least}.`,
    TOO_BIG: (most: number) => `At most ${most}.`,
  },
  ru: {
    REQUIRED: 'Заполните это поле.',
    HALF_TYPED: 'Дата введена не полностью, или такого дня нет.',
    NOT_VALID: 'Неверный формат.',
    NOT_AN_EMAIL: 'Введите адрес вида name@example.com.',
    NOT_A_NUMBER: 'Введите число.',
    NOT_WHOLE: 'Введите целое число.',
    NOT_AN_AMOUNT: 'Введите сумму вида 12,50: не больше двух знаков после запятой.',
    AMOUNT_TOO_SMALL: 'Слишком маленькая сумма.',
    AMOUNT_TOO_BIG: 'Слишком большая сумма.',
    TOO_SHORT: (least) => `Минимум ${counted(least, 'символ', 'символа', 'символов')}.`,
    TOO_LONG: (most) => `Максимум ${counted(most, 'символ', 'символа', 'символов')}.`,
    TOO_SMALL: (least) => `Не меньше ${least}.`,
    TOO_BIG: (most) => `Не больше ${most}.`,
  },
})
