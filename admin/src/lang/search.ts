import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    SEARCH: 'Phone, name, plate or receipt number',
    NOTHING: 'Nothing found',
    KINDS: { rental: 'Rentals', driver: 'Drivers', car: 'Cars' },
    RENTAL: (number: number) => `Rental ${number}`,
    RECEIPT: (number: string) => `Receipt ${number}`,
  },
  ru: {
    SEARCH: 'Телефон, имя, госномер или номер чека',
    NOTHING: 'Ничего не найдено',
    KINDS: { rental: 'Аренды', driver: 'Водители', car: 'Машины' },
    RENTAL: (number) => `Аренда ${number}`,
    RECEIPT: (number) => `Чек ${number}`,
  },
})
