import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    PROBLEM: 'Problem report',
    KINDS: { dirty: 'The car is dirty', damaged: 'The car is damaged', wont_start: 'The car won’t start', not_there: 'The car is not there' },
    OUTCOMES: { free: 'Free', review: 'Under review', noted: 'Billed as usual' },
    PHOTO: 'The driver’s photo of the problem',
    WHY_REVIEW: 'This driver has reported several problems within a week, so an operator decides whether the rental is free.',
    DECISIONS: {
      free: {
        title: 'Accept the report',
        intro: 'The rental costs nothing. Whatever the driver has paid for it goes back.',
        reasonHint: 'Goes into the audit log, and onto the credit note if there is one.',
        confirm: 'Make it free',
        done: 'The rental is free',
      },
      noted: {
        title: 'Decline the report',
        intro: 'The rental is billed as usual. The driver can still dispute it.',
        confirm: 'Bill as usual',
        done: 'The report is declined',
      },
    },
  },
  ru: {
    PROBLEM: 'Жалоба',
    KINDS: { dirty: 'Машина грязная', damaged: 'Машина повреждена', wont_start: 'Машина не заводится', not_there: 'Машины нет на месте' },
    OUTCOMES: { free: 'Бесплатно', review: 'На проверке', noted: 'Оплата как обычно' },
    PHOTO: 'Фото водителя к жалобе',
    WHY_REVIEW: 'За неделю от этого водителя пришло несколько жалоб, поэтому оператор решает, будет ли аренда бесплатной.',
    DECISIONS: {
      free: {
        title: 'Принять жалобу',
        intro: 'Аренда станет бесплатной. Всё, что водитель за неё заплатил, вернётся.',
        reasonHint: 'Попадёт в журнал действий и в корректировку, если она будет.',
        confirm: 'Сделать бесплатной',
        done: 'Аренда бесплатна',
      },
      noted: {
        title: 'Отклонить жалобу',
        intro: 'Аренда оплачивается как обычно. Водитель сможет её оспорить.',
        confirm: 'Отклонить',
        done: 'Жалоба отклонена',
      },
    },
  },
})
