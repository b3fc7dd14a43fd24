import { randomInt } from 'node:crypto'
import { LIMITS } from '@hvilina/rules'
import type { User } from '@hvilina/types'
import { addMinutes } from 'date-fns/addMinutes'
import type { Voice } from '../../lang/i18n'
import * as sessionModel from '../../models/accounts/sessionModel'
import * as signInCodeModel from '../../models/accounts/signInCodeModel'
import * as userModel from '../../models/accounts/userModel'
import type { RateLimit } from '../../models/rateLimits'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, inTransaction } from '../context'
import * as AccountService from './AccountService'
import * as NoticeService from './NoticeService'
import * as SessionService from './SessionService'

const CODE_VALID_MIN = 5
const CODE_TRIES = 5

const PER_PHONE: RateLimit = { name: 'codes-per-phone', count: 5, perSeconds: 15 * 60 }
const PER_PHONE_DAILY: RateLimit = { name: 'codes-per-phone-daily', count: 15, perSeconds: 24 * 3600 }
// Carriers put thousands of phones behind one address.
const PER_ADDRESS: RateLimit = { name: 'codes-per-address', count: 100, perSeconds: 15 * 60, shared: true }
const OVERALL: RateLimit = { name: 'codes-overall', count: 1000, perSeconds: 15 * 60, shared: true }

/**
 * The narrowest limit comes first, so that a request which it refuses uses up nobody else's allowance.
 * Approved drivers are counted apart, so that a flood of made-up numbers cannot keep one from their trip.
 */
const spendLimits = async ({ db, limiter }: Context, phone: string, address: string): Promise<void> => {
  await limiter.spend(PER_PHONE, phone)
  await limiter.spend(PER_PHONE_DAILY, phone)
  const crowd = await userModel.isApproved(db, phone) ? 'drivers' : 'others'
  await limiter.spend(PER_ADDRESS, `${crowd} ${address}`)
  await limiter.spend(OVERALL, crowd)
}

const hashCode = (ctx: Context, phone: string, code: string): string => ctx.vault.fingerprint(`${phone} ${code.replace(/\D/g, '')}`)

export const requestCode = async (ctx: Context, voice: Voice, typedPhone: string, address: string): Promise<void> => {
  const phone = AccountService.phoneOf(ctx, typedPhone)
  await spendLimits(ctx, phone, address)

  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0')
  // Sent before it is stored: a code that never left must not replace one that did.
  await ctx.sms.send(phone, voice.say('sms.code', { code }), CODE_VALID_MIN).catch((error: unknown) => {
    ctx.log.warn('A sign-in code could not be texted', { error })
    throw new AppError('sms_unavailable')
  })
  await signInCodeModel.replace(ctx.db, {
    phoneHash: ctx.vault.fingerprint(phone),
    codeHash: hashCode(ctx, phone, code),
    triesLeft: CODE_TRIES,
    expiresAt: addMinutes(ctx.clock.now(), CODE_VALID_MIN),
  })
}

interface Attempt {
  phone: string
  code: string
  deviceName?: string | null
}

export const verifyCode = async (ctx: Context, { language }: Voice, attempt: Attempt): Promise<{ token: string, user: User }> => {
  const phone = AccountService.phoneOf(ctx, attempt.phone)
  const now = ctx.clock.now()
  const stored = await signInCodeModel.spendTry(ctx.db, ctx.vault.fingerprint(phone), now)
  if (stored?.codeHash !== hashCode(ctx, phone, attempt.code)) {
    throw new AppError(stored ? 'wrong_code' : 'code_expired')
  }

  return inTransaction(ctx, async (tx) => {
    if (!await signInCodeModel.useUp(tx.db, stored)) {
      throw new AppError('code_expired')
    }
    const user = await userModel.lockOrInsert(tx.db, { id: newId(), phone, language, createdAt: now })
    if (user.status === 'blocked') {
      throw new AppError('user_blocked')
    }
    if ((await sessionModel.listLive(tx.db, user.id, now)).length > 0) {
      await NoticeService.notify(tx, { userId: user.id, kind: 'new_sign_in', blanks: { time: now.toISOString() } })
    }
    return { token: await SessionService.open(tx, user.id, attempt.deviceName), user: await AccountService.toUser(tx, user) }
  })
}
