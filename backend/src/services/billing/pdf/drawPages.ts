import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { buffer } from 'node:stream/consumers'
import { LOGO, palettes } from '@hvilina/theme'

export interface PdfRow {
  label: string
  value: string
  look?: 'line' | 'fact' | 'total'
}

export interface PdfPage {
  title: string
  subtitle: string
  /** A rule is drawn above each that has rows. */
  sections: PdfRow[][]
  footer: string
}

type Pdf = PDFKit.PDFDocument

const { brand, onBrand, text, muted, line } = palettes.light

// The fonts that are built into PDF have no Cyrillic.
const REGULAR = 'DejaVuSansCondensed'
const BOLD = 'DejaVuSansCondensed-Bold'

const LOOKS = {
  line: { font: REGULAR, size: 10, labelColour: text },
  fact: { font: REGULAR, size: 9, labelColour: muted },
  total: { font: BOLD, size: 13, labelColour: text },
}

// Lengths are points, on an A5 page.
const MARGIN = 36
const WIDTH = 348
const GAP = 5
const LOGO_SIZE = 36

const drawHead = (pdf: Pdf, { title, subtitle }: PdfPage): void => {
  pdf.save().translate(MARGIN, MARGIN).scale(LOGO_SIZE / LOGO.size)
  pdf.roundedRect(0, 0, LOGO.size, LOGO.size, LOGO.radius).fill(brand)
  pdf.path(LOGO.pin).fill(onBrand)
  pdf.path(LOGO.hands).lineWidth(LOGO.handsWidth).lineCap('round').lineJoin('round').stroke(brand).restore()
  pdf.font(BOLD, 15).fillColor(text).text(title, MARGIN + LOGO_SIZE + 2 * GAP, MARGIN + 1, { lineGap: 3 })
  pdf.font(REGULAR, 9).fillColor(muted).text(subtitle)
  pdf.y += 2 * GAP
}

const drawRule = (pdf: Pdf): void => {
  pdf.moveTo(MARGIN, pdf.y + GAP).lineTo(MARGIN + WIDTH, pdf.y + GAP).stroke(line)
  pdf.y += 3 * GAP
}

/** The label takes the room that the value leaves, and wraps in it. */
const drawRow = (pdf: Pdf, { label, value, look = 'line' }: PdfRow): void => {
  const { font, size, labelColour } = LOOKS[look]
  const top = pdf.y
  const valueWidth = pdf.font(font, size).widthOfString(value)
  pdf.fillColor(text).text(value, MARGIN + WIDTH - valueWidth, top, { lineBreak: false })
  pdf.fillColor(labelColour).text(label, MARGIN, top, { width: Math.max(WIDTH / 4, WIDTH - valueWidth - GAP) })
  pdf.y += GAP
}

/** pdfkit takes a font that is already parsed, though its types don't say so. */
const openFont = async (name: string): Promise<PDFKit.Mixins.PDFFontSource> => {
  const { create } = await import('fontkit')
  return create(await readFile(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`))) as unknown as Buffer
}

/** Parsing them takes longer than drawing a receipt, so all receipts share them. */
let fonts: Promise<PDFKit.Mixins.PDFFontSource[]> | undefined

const drawPages = async (pages: [PdfPage, ...PdfPage[]], language: string): Promise<Buffer> => {
  // It is large and rarely needed, so the server starts without it.
  const { default: PDFDocument } = await import('pdfkit')
  const [regular, bold] = await (fonts ??= Promise.all([REGULAR, BOLD].map(openFont)))
  const info = { Title: pages[0].title, Creator: 'Hvilina' }
  const pdf = new PDFDocument({ size: 'A5', margin: MARGIN, font: '', autoFirstPage: false, lang: language, info })
  pdf.registerFont(REGULAR, regular).registerFont(BOLD, bold)
  for (const page of pages) {
    drawHead(pdf.addPage(), page)
    for (const rows of [...page.sections.filter(({ length }) => length > 0), [{ label: page.footer, value: '', look: 'fact' as const }]]) {
      drawRule(pdf)
      rows.forEach((row) => drawRow(pdf, row))
    }
  }
  pdf.end()
  return buffer(pdf)
}

export default drawPages
