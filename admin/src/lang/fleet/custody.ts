import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Who had this car?',
    ALL_RENTALS: 'All its rentals',
    TIME: 'Date and time',
    TIME_HINT: 'Local time, as a fine gives it.',
    FIND: 'Find',
    WHEN: { before: 'The trip before', during: 'At that time', after: 'The trip after' },
    NOBODY: 'Nobody was on a trip in it at that time.',
    DELETED: 'Deleted account',
    STILL: 'now',
    RENTAL: (number: number) => `Rental ${number}`,
    ADD_FINE: 'Add a fine',
  },
  ru: {
    TITLE: 'У кого была машина?',
    ALL_RENTALS: 'Все её аренды',
    TIME: 'Дата и время',
    TIME_HINT: 'Местное время, как в постановлении о штрафе.',
    FIND: 'Найти',
    WHEN: { before: 'Предыдущая поездка', during: 'В это время', after: 'Следующая поездка' },
    NOBODY: 'В это время на ней никто не ездил.',
    DELETED: 'Аккаунт удалён',
    STILL: 'сейчас',
    RENTAL: (number) => `Аренда ${number}`,
    ADD_FINE: 'Добавить штраф',
  },
})
