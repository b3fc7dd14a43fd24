import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    LATITUDE: 'Latitude',
    LONGITUDE: 'Longitude',
    MAP: 'Map of the place',
    INTRO: 'Click the map or type the coordinates. A trip must be able to end there.',
    ADD: 'Add a place',
    SAVED: 'The place is saved',
    DELETE_INTRO: 'The app no longer offers this place. Trips on their way to it go on.',
    DELETED: 'The place is deleted',
    EMPTY: 'No places yet',
    HINT: 'Drivers pick these as the destination of a Fix trip without the map: an airport, a station.',
  },
  ru: {
    LATITUDE: 'Широта',
    LONGITUDE: 'Долгота',
    MAP: 'Место на карте',
    INTRO: 'Щёлкните по карте или введите координаты. В этой точке должно быть можно завершить поездку.',
    ADD: 'Добавить место',
    SAVED: 'Место сохранено',
    DELETE_INTRO: 'Приложение перестанет предлагать это место. Начатые поездки продолжатся.',
    DELETED: 'Место удалено',
    EMPTY: 'Мест пока нет',
    HINT: 'Эти места водители выбирают для поездки Fix без карты: аэропорт, вокзал.',
  },
})
