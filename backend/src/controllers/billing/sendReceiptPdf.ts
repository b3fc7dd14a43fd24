import type { Receipt } from '@hvilina/types'
import type { Voice } from '../../lang/i18n'
import drawPages from '../../services/billing/pdf/drawPages'
import receiptPages from '../../services/billing/pdf/receiptPages'
import type { Sender } from '../controller'

const sendReceiptPdf = (receipt: Receipt, voice: Voice): Sender => async (res) => {
  const pdf = await drawPages(receiptPages(receipt, voice), voice.language)
  res.attachment(`hvilina-${receipt.number}.pdf`).send(pdf)
}

export default sendReceiptPdf
