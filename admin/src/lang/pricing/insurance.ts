import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'What the insurance covers',
    HINT: 'Drivers read this under Help in the app, also offline.',
    NOT_WRITTEN: 'Not written yet.',
    SAVED: 'The text is saved',
  },
  ru: {
    TITLE: 'Что покрывает страховка',
    HINT: 'Водители читают этот текст в разделе помощи, в том числе без связи.',
    NOT_WRITTEN: 'Текста пока нет.',
    SAVED: 'Текст сохранён',
  },
})
