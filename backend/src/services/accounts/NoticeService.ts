import type { Notice, NoticeKind, Page } from '@hvilina/types'
import type { MessageValues, Voice } from '../../lang/i18n'
import * as noticeModel from '../../models/accounts/noticeModel'
import * as userModel from '../../models/accounts/userModel'
import { orNotFound } from '../../utils/AppError'
import { toPage } from '../../utils/toPage'
import type { Context, Tx } from '../context'
import { channelsOf } from './noticeDelivery'
import { toNotice } from './noticeView'
import * as SmsOutboxService from './SmsOutboxService'

interface NewNotice {
  userId: string
  /** Its texts are `notice.<kind>.title` and `notice.<kind>.body`. */
  kind: NoticeKind
  blanks?: MessageValues
  rentalId?: string
  carId?: string
  /** The number to text, where it is not the account's own. */
  smsTo?: string
}

/** A notice commits with its cause. The caller holds the user's lock, which keeps the ids in the order of their commits. */
export const notify = async (tx: Tx, { blanks = {}, ...notice }: NewNotice): Promise<void> => {
  const { notifications } = orNotFound(await userModel.find(tx.db, notice.userId))
  const { push, sms } = channelsOf(notice.kind, notifications)
  const now = tx.clock.now()
  await noticeModel.insert(tx.db, { ...notice, blanks, muted: !push, smsDueAt: sms ? now : null, createdAt: now })
  if (sms) {
    tx.afterCommit('Texting a notice', SmsOutboxService.sendDue)
  }
}

export const poll = async (ctx: Context, voice: Voice, userId: string, since?: string): Promise<Notice[]> =>
  (await noticeModel.listToPush(ctx.db, userId, since)).map((row) => toNotice(voice, row))

export const inbox = async (ctx: Context, voice: Voice, userId: string, cursor?: string): Promise<Page<Notice>> => {
  const rows = await noticeModel.listBefore(ctx.db, userId, Number(cursor ?? Number.MAX_SAFE_INTEGER))
  return toPage(rows.map((row) => toNotice(voice, row)), ({ id }) => id)
}

export const markRead = async (ctx: Context, userId: string, upTo: string): Promise<void> => {
  await noticeModel.markRead(ctx.db, userId, upTo)
}
