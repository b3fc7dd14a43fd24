import type { CarBody, CarClass, CarPapers } from '@hvilina/types'

/** A file may keep the make apart from the model. */
export type Column = keyof CarPapers | 'make'

/** What is equal between two spellings of a word: case, spaces and punctuation aside. */
const wordKey = (text: string): string => text.normalize().toLowerCase().replaceAll('ё', 'е').replace(/[^\p{L}\p{N}]/gu, '')

const dictionary = <Meaning extends string>(words: Record<Meaning, string[]>): (text: string) => Meaning | undefined => {
  const meanings = new Map(Object.entries<string[]>(words).flatMap(([meaning, spellings]) =>
    spellings.map((spelling) => [wordKey(spelling), meaning as Meaning])))
  return (text) => meanings.get(wordKey(text))
}

export const columnOf = dictionary<Column>({
  plate: [
    'plate', 'plate number', 'number plate', 'licence plate', 'license plate', 'registration', 'registration number',
    'госномер', 'гос. знак', 'номер', 'номерной знак', 'рег. номер', 'рег. знак', 'регистрационный номер', 'регистрационный знак',
    'дзяржнумар', 'нумар',
  ],
  make: ['make', 'brand', 'марка'],
  model: ['model', 'make and model', 'car', 'модель', 'марка и модель', 'марка, модель', 'автомобиль', 'мадэль'],
  class: ['class', 'car class', 'класс', 'клас'],
  body: ['body', 'body type', 'кузов', 'тип кузова', 'кузаў'],
  telematicsId: [
    'telematics id', 'telematics', 'telematics unit', 'unit', 'unit id', 'imei',
    'id телематики', 'телематика', 'блок телематики', 'id блока', 'трекер', 'id трекера', 'id тэлематыкі',
  ],
  fullRangeKm: [
    'range', 'range, km', 'full range', 'full range, km', 'range on a full tank, km',
    'запас хода', 'запас хода, км', 'запас хода на полном баке, км', 'запас ходу', 'запас ходу, км',
  ],
  fuelPin: [
    'fuel card pin', 'fuel pin', 'pin',
    'пин', 'пин-код', 'pin-код', 'пин топливной карты', 'pin топливной карты', 'пин-код топливной карты', 'pin паліўнай карты',
  ],
})

export const classOf = dictionary<CarClass>({
  economy: ['economy', 'эконом', 'эконом-класс', 'эканом'],
  comfort: ['comfort', 'комфорт', 'комфорт-класс', 'камфорт'],
  premium: ['premium', 'премиум', 'премиум-класс', 'прэміум'],
})

export const bodyOf = dictionary<CarBody>({
  hatchback: ['hatchback', 'hatch', 'хэтчбек', 'хетчбэк', 'хэтчбэк', 'хетчбек'],
  saloon: ['saloon', 'sedan', 'liftback', 'седан', 'лифтбек', 'лифтбэк'],
  suv: ['suv', 'crossover', 'кроссовер', 'внедорожник', 'красовер'],
})

export const isTotal = (firstCell = ''): boolean => ['total', 'итого', 'всего', 'усяго'].includes(wordKey(firstCell))
