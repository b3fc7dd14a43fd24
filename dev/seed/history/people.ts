import * as PhotoService from '@hvilina/backend/services/accounts/PhotoService'
import * as ApplicationService from '@hvilina/backend/services/people/ApplicationService'
import newId from '@hvilina/backend/utils/newId'
import { DAY_MS, LIMITS, MINUTE_MS } from '@hvilina/rules'
import type { PersonalDetails } from '@hvilina/types'
import { licencePhoto, selfiePhoto } from '../../pictures/samplePhotos'
import toJpeg from '../../pictures/toJpeg'
import { createRandom } from '../../random'
import { createTestDriver } from '../../stack/testDrivers'
import { SIMULATED_PHONE_PREFIX } from '../../testLogins'
import { backThen, type Services } from './backThen'
import { HISTORY_DAYS } from './timetable'

const REGULARS = 90
const DEBTORS = 7
const APPLICANTS = 6

const FIRST_NAMES = [
  'Aliaksei', 'Hanna', 'Dzmitry', 'Katsiaryna', 'Siarhei', 'Maryia', 'Pavel', 'Darya', 'Andrei', 'Yuliya', 'Mikita', 'Sviatlana', 'Artsiom',
  'Iryna', 'Yauhen', 'Palina', 'Ihar',
]
const SURNAMES = [
  'Bandarenka', 'Maroz', 'Savich', 'Kavalchuk', 'Hrynevich', 'Karpovich', 'Sakovich', 'Melnik', 'Pashkevich', 'Klimovich', 'Shevchyk',
  'Yermalovich', 'Kazak', 'Rusak', 'Tarasevich', 'Lisouskikh', 'Baran', 'Makarevich', 'Drozd',
]

/** The same number is always the same made-up person. */
const personOf = (number: number, now: number): PersonalDetails & { phone: string } => {
  const random = createRandom(`person ${number}`)
  const yearsAgo = (years: number): string => new Date(now - years * 365.25 * DAY_MS).toISOString().slice(0, 10)
  const age = random.between(21, 52)
  return {
    phone: SIMULATED_PHONE_PREFIX + String(number * 73).padStart(4, '0'),
    fullName: `${FIRST_NAMES[number % FIRST_NAMES.length]} ${SURNAMES[number % SURNAMES.length]}`,
    birthDate: yearsAgo(age),
    licenceIssued: yearsAgo(random.between(1.5, age - 18)),
    licenceNumber: `7AB ${random.whole(100_000, 999_999)}`,
  }
}

const addDriver = async (services: Services, number: number, card: 'ok' | 'declined'): Promise<string> => {
  const { ctx } = services
  const now = ctx.clock.now().getTime()
  const { licenceNumber, ...person } = personOf(number, now)
  const joining = backThen(services, now - (HISTORY_DAYS + 2 + number) * DAY_MS)
  const { id } = await createTestDriver(joining, { ...person, card, bonusBalance: LIMITS.welcomeBonus })
  await ctx.db.updateTable('users').set({ ...person, ...ApplicationService.sealLicence(ctx, licenceNumber) }).where('id', '=', id).execute()
  return id
}

interface Drivers {
  regulars: string[]
  /** Their cards decline. */
  debtors: string[]
}

const numbers = (from: number, length: number): number[] => Array.from({ length }, (_, index) => from + index)

export const addDrivers = async (services: Services): Promise<Drivers> => ({
  regulars: await Promise.all(numbers(0, REGULARS).map((number) => addDriver(services, number, 'ok'))),
  debtors: await Promise.all(numbers(REGULARS, DEBTORS).map((number) => addDriver(services, number, 'declined'))),
})

const apply = async ({ ctx }: Services, look: number, { phone, ...details }: ReturnType<typeof personOf>): Promise<unknown> => {
  const id = newId()
  const upload = async (svg: string): Promise<string> => (await PhotoService.upload(ctx, id, await toJpeg(svg))).id
  await ctx.db.insertInto('users').values({ id, phone, createdAt: ctx.clock.now() }).execute()
  const printed = Object.values(details).map((text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/, '$3.$2.$1'))
  const photoIds = { licencePhotoId: await upload(licencePhoto(look, printed)), selfiePhotoId: await upload(selfiePhoto(look)) }
  return ApplicationService.submit(ctx, id, { ...details, ...photoIds })
}

/** The third in the queue shows a licence that a driver already has. */
export const addApplicants = (services: Services): Promise<unknown> => {
  const now = services.ctx.clock.now().getTime()
  return Promise.all(numbers(REGULARS + DEBTORS, APPLICANTS).map((number, place) => apply(
    backThen(services, now - (APPLICANTS - place) * 37 * MINUTE_MS),
    number,
    { ...personOf(number, now), ...(place === 2 && { licenceNumber: personOf(0, now).licenceNumber }) },
  )))
}
