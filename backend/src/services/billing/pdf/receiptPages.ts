import { formatPlate } from '@hvilina/format'
import type { BillLine, LaterPaper, Paper, Receipt } from '@hvilina/types'
import type { Voice } from '../../../lang/i18n'
import type { PdfPage, PdfRow } from './drawPages'

const TIMES = ['bookedAt', 'startedAt', 'endedAt', 'lockedAt'] as const
const CREDIT_PARTS = ['toCard', 'toBonus', 'offDebt'] as const

const frameOf = (voice: Voice, title: 'receipt.title' | 'receipt.creditTitle', paper: Paper): Pick<PdfPage, 'title' | 'subtitle' | 'footer'> => {
  const { number, issuedAt, currency, seller: { name, taxId, address, email } } = paper
  return {
    title: voice.say(title, { number }),
    subtitle: `${voice.dateTime(issuedAt)} · ${voice.say('receipt.currency', { currency })}`,
    footer: [name, voice.say('receipt.taxId', { taxId }), address, email].join('\n'),
  }
}

const totalRows = ({ say, amount, number }: Voice, label: string, total: number, { vat, vatPct }: Paper): PdfRow[] => [
  { label, value: amount(total), look: 'total' },
  vatPct > 0
    ? { label: say('receipt.vat', { percent: number(vatPct) }), value: amount(vat), look: 'fact' }
    : { label: say('receipt.noVat'), value: '', look: 'fact' },
]

const lineRow = ({ say, amount: figure }: Voice, { kind, quantity, rate, amount }: BillLine): PdfRow => {
  const name = say(`receipt.line.${kind}`)
  const count = say(kind === 'day' ? 'receipt.days' : 'receipt.minutes', { count: quantity })
  const product = rate > 0 ? `${count} × ${figure(rate)}` : count
  return { label: kind === 'fix' ? name : `${name} · ${product}`, value: figure(amount) }
}

const rentalRows = ({ say }: Voice, { rentalNumber, model, plate }: Receipt): PdfRow[] => [
  { label: say('receipt.rental'), value: String(rentalNumber), look: 'fact' },
  { label: say('receipt.car'), value: `${model}, ${formatPlate(plate)}`, look: 'fact' },
]

const tripPage = (voice: Voice, receipt: Receipt): PdfPage => {
  const { say, amount } = voice
  const times = TIMES.flatMap((name): PdfRow[] =>
    (receipt[name] ? [{ label: say(`receipt.${name}`), value: voice.dateTime(receipt[name]), look: 'fact' }] : []))
  const distance: PdfRow = { label: say('receipt.distance'), value: voice.distance(receipt.distanceKm * 1000), look: 'fact' }
  return {
    ...frameOf(voice, 'receipt.title', receipt),
    sections: [
      [...rentalRows(voice, receipt), ...times, ...(receipt.startedAt ? [distance] : [])],
      receipt.lines.map((line) => lineRow(voice, line)),
      totalRows(voice, say('receipt.total'), receipt.costTotal, receipt),
      [{ label: say('receipt.bonuses'), value: amount(receipt.bonusUsed) }, { label: say('receipt.byCard'), value: amount(receipt.cash) }],
    ],
  }
}

const laterPage = (voice: Voice, receipt: Receipt, paper: LaterPaper): PdfPage => {
  const { say } = voice
  const reason = paper.reason ? [{ label: paper.reason, value: '' }] : []
  if (paper.kind === 'fine') {
    const sections = [rentalRows(voice, receipt), reason, totalRows(voice, say('receipt.fine'), paper.amount, paper)]
    return { ...frameOf(voice, 'receipt.title', paper), sections }
  }
  const parts = CREDIT_PARTS.filter((part) => paper[part] > 0)
    .map((part) => ({ label: say(`receipt.${part}`), value: voice.amount(paper[part]) }))
  const minutes = { label: say('receipt.passMinutes'), value: say('receipt.minutes', { count: paper.passMinutes }) }
  return {
    ...frameOf(voice, 'receipt.creditTitle', paper),
    sections: [
      [{ label: say('receipt.corrects'), value: paper.corrects, look: 'fact' }, ...rentalRows(voice, receipt)],
      reason,
      totalRows(voice, say('receipt.credited'), paper.amount, paper),
      paper.passMinutes > 0 ? [...parts, minutes] : parts,
    ],
  }
}

/** The words of a receipt's PDF: the receipt itself, and then a page for each paper that followed it. */
const receiptPages = (receipt: Receipt, voice: Voice): [PdfPage, ...PdfPage[]] =>
  [tripPage(voice, receipt), ...receipt.later.map((paper) => laterPage(voice, receipt, paper))]

export default receiptPages
