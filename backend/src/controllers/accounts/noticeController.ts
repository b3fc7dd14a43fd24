import type { noticeApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as NoticeService from '../../services/accounts/NoticeService'
import type { Controller } from '../controller'

export const poll: Controller<typeof noticeApi.poll, Driver> = (ctx, { voice, caller, query }) =>
  NoticeService.poll(ctx, voice, caller.id, query.since)

export const inbox: Controller<typeof noticeApi.inbox, Driver> = (ctx, { voice, caller, query }) =>
  NoticeService.inbox(ctx, voice, caller.id, query.cursor)

export const markRead: Controller<typeof noticeApi.markRead, Driver> = (ctx, { caller, body }) =>
  NoticeService.markRead(ctx, caller.id, body.upTo)
