import { randomInt } from 'node:crypto'
import * as SessionService from '@hvilina/backend/services/accounts/SessionService'
import * as BonusService from '@hvilina/backend/services/billing/BonusService'
import * as CardService from '@hvilina/backend/services/billing/CardService'
import * as PassService from '@hvilina/backend/services/billing/PassService'
import { inTransaction } from '@hvilina/backend/services/context'
import newId from '@hvilina/backend/utils/newId'
import type { CarClass, Card, Pass } from '@hvilina/types'
import type { CardOutcome } from '../standins/provider/testCards'
import type { DevBackend } from './startBackend'

const PASS_DAYS = 30
const CARD_YEARS = 3

// Counted on from a random start: thousands of random numbers would collide, and a fixed start would after a restart.
let lastPhone = randomInt(1_000_000, 9_000_000)

type Backend = Pick<DevBackend, 'ctx' | 'provider'>

interface TestDriver {
  id: string
  phone: string
  token: string
}

interface TestDriverOptions {
  card?: CardOutcome | 'none'
  bonusBalance?: number
  phone?: string
  fullName?: string
}

/** Links a test card, as if the driver had typed it into the provider's form. */
export const linkTestCard = async ({ ctx, provider }: Backend, userId: string, outcome: CardOutcome): Promise<Card> => {
  const expiry = { expMonth: 12, expYear: ctx.clock.now().getFullYear() + CARD_YEARS }
  const { providerToken } = await provider.book.addCard(userId, outcome, expiry)
  return CardService.link(ctx, userId, providerToken)
}

export const givePass = ({ ctx }: Backend, userId: string, pass: { class: CarClass, minutes: number, days?: number }): Promise<Pass> =>
  PassService.grant(ctx, userId, newId(), { days: PASS_DAYS, price: 0, ...pass })

/** An approved, made-up driver with a session. */
export const createTestDriver = async (backend: Backend, options: TestDriverOptions = {}): Promise<TestDriver> => {
  const { card = 'ok', bonusBalance = 0, phone = `+37544${lastPhone += 1}`, fullName = 'Test Driver' } = options
  const { ctx } = backend
  const id = newId()
  const licence = `TD${phone.slice(-9)}`
  await inTransaction(ctx, async (tx) => {
    const licenceHash = tx.vault.fingerprint(licence)
    const { personId } = await tx.db.insertInto('users').values({
      id,
      phone,
      fullName,
      status: 'approved',
      birthDate: '1990-05-17',
      licenceSealed: tx.vault.seal(licence),
      licenceHash,
      licenceIssued: '2012-03-01',
      createdAt: tx.clock.now(),
      firstApprovedAt: tx.clock.now(),
    }).returning('personId').executeTakeFirstOrThrow()
    await tx.db.insertInto('licences').values({ hash: licenceHash, personId }).onConflict((conflict) => conflict.doNothing()).execute()
    await BonusService.credit(tx, { userId: id, amount: bonusBalance, reason: 'welcome', source: newId() })
  })
  if (card !== 'none') {
    await linkTestCard(backend, id, card)
  }
  return { id, phone, token: await SessionService.open(ctx, id) }
}
