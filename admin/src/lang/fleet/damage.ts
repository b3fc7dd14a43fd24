import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Damage',
    NONE: 'No damage is on record. What drivers report at inspection or on a trip comes here for you to accept or dismiss.',
    STATUSES: { reported: 'To review', known: 'Drivers see it', repaired: 'Repaired', dismissed: 'Dismissed' },
    SOURCES: { inspection: 'Inspection', problem: 'Problem report', staff: 'Found by staff' },
    NO_WORDS: 'The driver left no note',
    PHOTO: 'Photo of the damage',
    ACCEPT: 'Accept',
    RECORD: 'Record damage',
    RECORD_INTRO: 'Every driver reads this at inspection, so that nobody is blamed for it again. Name no person.',
    RECORDED: 'The damage is on record',
    NOTE: 'What and where',
    NOTE_EXAMPLE: 'Scratch on the rear bumper',
    OUTCOMES: {
      dismiss: { ACTION: 'Dismiss', INTRO: 'For what is no damage, or is on record already.', DONE: 'The entry is dismissed' },
      repair: { ACTION: 'Mark repaired', INTRO: 'Drivers will no longer see it at inspection.', DONE: 'The repair is on record' },
    },
  },
  ru: {
    TITLE: 'Повреждения',
    NONE: 'Повреждений не записано. Сообщения водителей с осмотра и из поездки попадают сюда: их можно принять или отклонить.',
    STATUSES: { reported: 'На проверку', known: 'Видно водителям', repaired: 'Устранено', dismissed: 'Отклонено' },
    SOURCES: { inspection: 'Осмотр', problem: 'Жалоба', staff: 'Нашли сотрудники' },
    NO_WORDS: 'Водитель не оставил описания',
    PHOTO: 'Фото повреждения',
    ACCEPT: 'Принять',
    RECORD: 'Записать повреждение',
    RECORD_INTRO: 'Это описание увидит при осмотре каждый водитель, и за старое повреждение никого не обвинят. Не указывайте имён.',
    RECORDED: 'Повреждение записано',
    NOTE: 'Что и где',
    NOTE_EXAMPLE: 'Царапина на заднем бампере',
    OUTCOMES: {
      dismiss: { ACTION: 'Отклонить', INTRO: 'Если это не повреждение или оно уже записано.', DONE: 'Запись отклонена' },
      repair: { ACTION: 'Отметить ремонт', INTRO: 'Водители больше не увидят его при осмотре.', DONE: 'Ремонт записан' },
    },
  },
})
