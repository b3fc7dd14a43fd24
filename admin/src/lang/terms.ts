import { localise } from '@/utils/language'

/** The names of the values that several pages show. */
export const terms = localise({
  en: {
    role: { support: 'Support', fleet: 'Fleet manager', admin: 'Administrator' },
    carClass: { economy: 'Economy', comfort: 'Comfort', premium: 'Premium' },
    tariffKind: { minute: 'Per minute', daily: 'Daily', fix: 'Fix', pass: 'Pass' },
    carState: { free: 'Free', booked: 'Booked', in_trip: 'On a trip', service: 'In service' },
    userStatus: { guest: 'Not registered', pending: 'Under review', approved: 'Approved', rejected: 'Rejected', blocked: 'Blocked' },
    chargeStatus: { pending: 'Pending', paid: 'Paid', failed: 'Declined', debt: 'Debt' },
    rentalState: {
      booked: 'Booked',
      waiting_paid: 'Paid waiting',
      inspecting: 'Inspecting',
      driving: 'Driving',
      parked: 'Parked',
      finished: 'Finished',
      cancelled: 'Cancelled',
    },
  },
  ru: {
    role: { support: 'Поддержка', fleet: 'Менеджер парка', admin: 'Администратор' },
    carClass: { economy: 'Эконом', comfort: 'Комфорт', premium: 'Премиум' },
    tariffKind: { minute: 'Поминутный', daily: 'Суточный', fix: 'Fix', pass: 'Pass' },
    carState: { free: 'Свободна', booked: 'Забронирована', in_trip: 'В поездке', service: 'На обслуживании' },
    userStatus: { guest: 'Без анкеты', pending: 'На проверке', approved: 'Одобрен', rejected: 'Отклонён', blocked: 'Заблокирован' },
    chargeStatus: { pending: 'В обработке', paid: 'Оплачено', failed: 'Отказ', debt: 'Долг' },
    rentalState: {
      booked: 'Бронь',
      waiting_paid: 'Платное ожидание',
      inspecting: 'Осмотр',
      driving: 'В пути',
      parked: 'Стоянка',
      finished: 'Завершена',
      cancelled: 'Отменена',
    },
  },
})
