import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Tariffs and promos',
    TABS: { tariffs: 'Tariffs and Passes', promos: 'Promo codes', places: 'Fix places', insurance: 'Insurance' },
    IN_LANGUAGE: { en: 'In English', ru: 'In Russian', be: 'In Belarusian' },
  },
  ru: {
    TITLE: 'Тарифы и акции',
    TABS: { tariffs: 'Тарифы и Pass', promos: 'Промокоды', places: 'Места для Fix', insurance: 'Страховка' },
    IN_LANGUAGE: { en: 'По-английски', ru: 'По-русски', be: 'По-белорусски' },
  },
})
