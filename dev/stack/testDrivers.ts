import { randomInt } from 'node:crypto'
import * as SessionService from '@hvilina/backend/services/accounts/SessionService'
import newId from '@hvilina/backend/utils/newId'
import type { DevBackend } from './startBackend'

export interface TestDriver {
  id: string
  phone: string
  token: string
}

/** An approved, made-up driver with a session. */
export const createTestDriver = async ({ ctx }: DevBackend): Promise<TestDriver> => {
  const driver = { id: newId(), phone: `+37544${randomInt(1_000_000, 10_000_000)}` }
  await ctx.db.insertInto('users').values({
    ...driver,
    status: 'approved',
    fullName: 'Test Driver',
    birthDate: '1990-05-17',
    licenceIssued: '2012-03-01',
    createdAt: ctx.clock.now(),
  }).execute()
  return { ...driver, token: await SessionService.open(ctx, driver.id) }
}
