import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Three steps to the first trip',
    DONE: 'Done',
    STEPS: {
      zones: { title: 'Set the zones', hint: 'Draw where trips start and end, or import it as GeoJSON.', action: 'Open the map' },
      tariffs: { title: 'Set the prices', hint: 'Each class of car in the fleet needs at least one tariff.', action: 'Open the tariffs' },
      cars: { title: 'Import the fleet', hint: 'Upload a CSV file. A car goes on the map when it first reports.', action: 'Import cars' },
    },
  },
  ru: {
    TITLE: 'Три шага до первой поездки',
    DONE: 'Готово',
    STEPS: {
      zones: { title: 'Задайте зоны', hint: 'Нарисуйте зону начала и завершения поездок или загрузите GeoJSON.', action: 'Открыть карту' },
      tariffs: { title: 'Установите цены', hint: 'Каждому классу машин в парке нужен хотя бы один тариф.', action: 'Открыть тарифы' },
      cars: { title: 'Добавьте автопарк', hint: 'Загрузите файл CSV. Машина появится на карте, когда выйдет на связь.', action: 'Загрузить машины' },
    },
  },
})
