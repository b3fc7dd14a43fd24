import { MINUTE_MS } from '@hvilina/rules'
import { addMinutes } from 'date-fns/addMinutes'
import * as noticeModel from '../../models/accounts/noticeModel'
import type { Context } from '../context'
import { DELIVERY } from './noticeDelivery'
import { toNotice } from './noticeView'

const BATCH_SIZE = 20
const RETRY_MIN = 1

const send = async (ctx: Context, text: noticeModel.DueText): Promise<void> => {
  const ageMin = (ctx.clock.now().getTime() - text.createdAt.getTime()) / MINUTE_MS
  const validMin = Math.ceil((DELIVERY[text.kind]?.smsValidMin ?? 0) - ageMin)
  if (validMin > 0) {
    const voice = ctx.voices[text.language]
    await ctx.sms.send(text.smsTo ?? text.phone, voice.say('sms.notice', toNotice(voice, text)), validMin)
  }
  await noticeModel.closeText(ctx.db, text.id)
}

/** Texts the notices that can't wait. One that the gateway does not take is tried again until it is stale. */
export const sendDue = async (ctx: Context): Promise<void> => {
  let texts: noticeModel.DueText[]
  do {
    const now = ctx.clock.now()
    texts = await noticeModel.claimTexts(ctx.db, now, addMinutes(now, RETRY_MIN), BATCH_SIZE)
    const failure = (await Promise.allSettled(texts.map((text) => send(ctx, text)))).find((result) => result.status === 'rejected')
    if (failure) {
      ctx.log.warn('A notice could not be texted, and stays in the outbox', { error: failure.reason })
      return
    }
  } while (texts.length === BATCH_SIZE)
}
