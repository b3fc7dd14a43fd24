import { CAR_FILE_LIMITS, carImportApi, LANGUAGES, officeCarApi } from '@hvilina/types'
import { newOperator } from '@hvilina/test/support/operators'
import { book } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'

const world = useWorld()
let manager
beforeAll(async () => {
  manager = await newOperator(world, 'fleet')
})

const query = { reason: 'New batch' }
const preview = (text) => manager.call(carImportApi.preview, { file: Buffer.from(text) }).then(({ body }) => body)
const run = (text) => manager.call(carImportApi.run, { file: Buffer.from(text), query })
const stored = (plateKey) => world.db.selectFrom('cars').selectAll().where('plateKey', '=', plateKey).executeTakeFirst()

const HEADER = 'Plate,Model,Class,Body,Telematics ID,Range (km),Fuel card PIN'
const POLO = '4127 KM-7,Volkswagen Polo,economy,saloon,356938035643809,650,0042'
const KODIAQ = '0932 TA-7,Škoda Kodiaq,premium,suv,unit-2,1200,'
const CLEAN = [HEADER, POLO, KODIAQ].join('\n')
const SEMICOLONS = CLEAN.replaceAll(',', ';')

test.each([
  ['nothing odd', CLEAN],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
  ['semicolons and decimal commas', SEMICOLONS.replace('650', '649,6').replace('1200', '1\u00a0200,00')],
  ['a thousands comma and a unit', CLEAN.replace('1200', '"1,200"').replace('650', '650 km')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['Excel\'s hint of the separator', `sep=;\n${SEMICOLONS}`],
  ['headers in another case', CLEAN.replace(HEADER, 'PLATE, model ,CLASS,body,telematics_id,fullRangeKm,PIN')],
  ['a title, empty rows and a total', `Fleet, spring, 2027;;\n\n${SEMICOLONS.replace('\n', '\n;;;;;;\n')}\n\nTotal:;2`],
  ['a repeated header', [HEADER, POLO, HEADER, KODIAQ].join('\n')],
  ['a separator after every row', [HEADER, `${POLO},`, `${KODIAQ},`].join('\n')],
  ['digits kept as text', CLEAN.replace('0042', '"=""0042"""').replace('356938035643809', '\'356938035643809')],
  ['decimals on whole numbers', CLEAN.replace('356938035643809', '356938035643809.0')],
  ['Russian words, Cyrillic plates and the make apart', [
    'Запас хода, км;Гос. номер;Марка;Модель;Класс;Тип кузова;IMEI;ПИН-код',
    '650;4127 км-7;Volkswagen;Polo;Эконом;Седан;356938035643809;0042',
    '1200;0932ТА7;Škoda;Škoda Kodiaq;ПРЕМИУМ;кроссовер;unit-2;—',
  ].join('\n')],
])('a file with %s reads as the clean one', async (_form, text) => {
  expect(await preview(text)).toMatchObject({
    faults: [],
    ignoredColumns: [],
    cars: [
      { plate: '4127 KM-7', model: 'Volkswagen Polo', telematicsId: '356938035643809', fullRangeKm: 650, hasFuelPin: true },
      { plate: '0932 TA-7', model: 'Škoda Kodiaq', class: 'premium', body: 'suv', fullRangeKm: 1200, hasFuelPin: false },
    ],
  })
})

test.each([
  ['economy', 'lux', '“lux” is not a class'],
  ['saloon', 'van', '“van” is not a body'],
  ['356938035643809', '3.56938E+14', 'shortened a number to “3.56938E+14”'],
  ['356938035643809', 'cars/+', 'not a telematics ID'],
  ['0042', '42', 'dropped its leading zeros'],
  ['650', '650,5', 'more cells than the header'],
  ['650', '400 miles', '“400 miles” is not a range'],
  ['Volkswagen Polo', '#N/A', '“Model” has no value'],
  ['KM-7', 'KM-7 sold', 'not a plate'],
  ['4127 KM-7', '0932 та7', '“0932 TA-7” is already in row 4'],
  ['356938035643809', 'unit-2', '“unit-2” is already in row 4'],
])('%s written as %s is a fault of its row, and nothing is imported', async (right, wrong, cause) => {
  const text = ['Fleet', '', HEADER, KODIAQ, POLO.replace(right, wrong)].join('\n')
  expect((await preview(text)).faults).toEqual([{ row: 5, message: expect.stringContaining(cause) }])
  expect((await run(text)).body).toMatchObject({ code: 'rows_faulty', message: expect.stringContaining('Row 5') })
  expect(await stored('0932TA7')).toBeUndefined()
})

test.each([
  ['Windows-1251 text', [0xC3, 0xEE, 0xF1, 0xED], 'choose “CSV UTF-8”'],
  ['no header', POLO, 'no header row'],
  ['a missing column', CLEAN.replace('Class', 'Colour'), 'lacks “Class”'],
  ['a column twice', CLEAN.replace('Body', 'Госномер'), '“Plate” and “Госномер” mean the same'],
  ['only a header', HEADER, 'no cars'],
  ['an unclosed quote', CLEAN.replace('Škoda', '"Škoda'), 'Row 3 has a stray or unclosed quotation mark'],
  ['too many rows', HEADER + `\n${POLO}`.repeat(CAR_FILE_LIMITS.cars + 1), 'up to 10000 cars'],
])('a file with %s is refused with its cause', async (_form, content, cause) => {
  expect((await preview(content)).message).toContain(cause)
})

test('unknown columns are named', async () => {
  expect((await preview(`${HEADER},VIN\n${POLO},WVW123`)).ignoredColumns).toEqual(['VIN'])
})

test.each(LANGUAGES)('the template in %s reads without a fault', async (language) => {
  const { text } = await manager.call(carImportApi.template, { query: { language } })
  expect(await preview(text)).toMatchObject({ cars: [{ class: 'economy', hasFuelPin: true }], faults: [], ignoredColumns: [] })
})

test('a second import changes only what differs, and keeps what the file leaves out', async () => {
  await run(`${HEADER}
    1 111 AA1,Kia Rio,economy,hatchback,a-1,600,0007
    2222 AA-1,Kia Rio,economy,,a-2,600,
    3333 AA-1,Kia Rio,economy,,a-3,600,`)
  await manager.ok(officeCarApi.hold, { params: await stored('3333AA1'), body: { hold: 'retired', reason: 'Sold' } })

  const { body } = await run(`plate,model,class,unit,range
    1111AA1,Kia Rio X,comfort,a-1,600
    2222AA1,Kia Rio,economy,a-2,600
    3333AA1,BMW,premium,a-3,600`)

  expect(body.cars.map(({ effect }) => effect)).toEqual(['changed', 'unchanged', 'retired'])
  const changed = await stored('1111AA1')
  expect(changed).toMatchObject({ plate: '1111 AA-1', model: 'Kia Rio X', class: 'comfort', body: 'hatchback', serviceReason: 'silent' })
  expect(world.ctx.vault.open(changed.fuelPinSealed)).toBe('0007')
  expect(await stored('3333AA1')).toMatchObject({ model: 'Kia Rio' })
  expect((await manager.deeds()).at(-1)).toMatchObject({ action: 'car.import', reason: 'New batch', details: { count: 1 } })
})

test('a row can take neither another car\'s unit nor the unit out of a rented car', async () => {
  await book(world, { car: await world.newCar({ plate: '7000 BB-7', plateKey: '7000BB7', telematicsId: 'b-1' }) })
  const { faults } = await preview(`${HEADER}\n7001 BB-7,Kia Rio,economy,,b-1,600,\n7000 BB-7,Kia Rio,economy,,b-2,600,`)
  expect(faults).toEqual([
    { row: 2, message: expect.stringContaining('fitted to 7000 BB-7') },
    { row: 3, message: expect.stringContaining('A driver has this car') },
  ])
})

test('two operators who import one large file at once add each car once', async () => {
  const rows = Array.from({ length: 1100 }, (_, index) => `${1000 + index} CC-5,Kia Rio,economy,,c-${index},600,1234`)
  const text = [HEADER, ...rows].join('\n')
  const answers = await Promise.all([run(text), run(text)])
  expect(answers.map(({ body }) => body.cars.filter(({ effect }) => effect === 'added').length).sort()).toEqual([0, 1100])
  expect(await stored('2099CC5')).toMatchObject({ telematicsId: 'c-1099' })
})
