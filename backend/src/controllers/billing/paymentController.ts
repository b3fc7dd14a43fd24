import { type debtApi, receiptApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as AccountService from '../../services/accounts/AccountService'
import * as DebtService from '../../services/billing/DebtService'
import * as ReceiptService from '../../services/billing/ReceiptService'
import type { Controller } from '../controller'
import sendReceiptPdf from './sendReceiptPdf'

export const payDebt: Controller<typeof debtApi.pay, Driver> = async (ctx, { caller }) => {
  await DebtService.payNow(ctx, caller.id)
  return AccountService.find(ctx, caller.id)
}

export const receipt: Controller<typeof receiptApi.read, Driver> = async (ctx, { caller, params, voice, req }) => {
  const found = await ReceiptService.read(ctx, params.id, caller.id)
  return req.accepts('json', receiptApi.read.download) === receiptApi.read.download ? sendReceiptPdf(ctx, found, voice) : found
}
