import type { Receipt } from '@hvilina/types'
import type { Voice } from '../../lang/i18n'
import receiptPages from '../../services/billing/pdf/receiptPages'
import handOff from '../../services/chores/handOff'
import type { Context } from '../../services/context'
import type { Sender } from '../controller'

const sendReceiptPdf = (ctx: Context, receipt: Receipt, voice: Voice): Sender => async (res) => {
  const pdf = await handOff(ctx, 'drawPages', receiptPages(receipt, voice), voice.language)
  res.attachment(`hvilina-${receipt.number}.pdf`).send(Buffer.from(pdf))
}

export default sendReceiptPdf
