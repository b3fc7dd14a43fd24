import type { CarSide } from '@hvilina/types'

// Drawings that stand in for photographs, as SVG: the browser's camera takes them, and the seed stores them.

const SAMPLE_SIZE = { width: 1200, height: 900 }

const picture = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SAMPLE_SIZE.width}" height="${SAMPLE_SIZE.height}" viewBox="0 0 400 300"
    font-family="DejaVu Sans, Arial, sans-serif">${content}</svg>`

const STREET = `<rect width="400" height="300" fill="#CBD8EA"/>
  <path d="M0 190V70h52v40h30V52h64v138zm236 0V88h50V60h58v62h56v68z" fill="#BAC8DE"/>
  <rect y="186" width="400" height="114" fill="#9AA2B5"/><path d="M0 268h400" stroke="#B4BBCB" stroke-width="4" stroke-dasharray="36 26"/>`

const wheel = (x: number): string => `<circle cx="${x}" cy="200" r="24" fill="#171C2C"/><circle cx="${x}" cy="200" r="13" fill="#C9CFDC"/>`

const FLANK = `<ellipse cx="200" cy="222" rx="160" ry="9" fill="#7F879B"/>
  <path d="M48 196v-32q0-12 14-14l40-6 34-30q6-6 18-6h78q12 0 20 7l36 31 48 8q18 4 18 20v22q0 6-6 6H54q-6 0-6-6z" fill="#FFF"/>
  <path d="m122 144 22-22q4-4 12-4h36v26zm78 0v-26h30q8 0 14 5l25 21z" fill="#26304D"/>
  <path d="m154 196 32-44h36l-32 44zm46 0 32-44h12l-32 44z" fill="#0B875B"/>
  <path d="M48 160h20v8H48z" fill="#E5484D"/><path d="M330 160h20l3 8h-23z" fill="#FFD166"/>${wheel(112)}${wheel(292)}`

const end = (lamp: string, middle: string): string => `<ellipse cx="200" cy="232" rx="108" ry="9" fill="#7F879B"/>
  <path d="M114 200h30v28q0 6-6 6h-18q-6 0-6-6zm142 0h30v28q0 6-6 6h-18q-6 0-6-6z" fill="#171C2C"/>
  <path d="M106 206v-40q0-14 14-22l16-40q4-10 16-10h96q12 0 16 10l16 40q14 8 14 22v40q0 8-8 8H114q-8 0-8-8zM98 134h20v11H98zm184 0h20v11h-20z"
    fill="#FFF"/><path d="m133 141 12-31q2-6 10-6h90q8 0 10 6l12 31z" fill="#26304D"/>
  <path d="m114 160 40 4v12h-40zm172 0-40 4v12h40z" fill="${lamp}"/>${middle}
  <rect x="174" y="190" width="52" height="13" rx="2" fill="#FFF" stroke="#26304D" stroke-width="1.5"/>`

const CAR_VIEWS: Record<CarSide, string> = {
  front: end('#FFD166', '<rect x="162" y="163" width="76" height="15" rx="5" fill="#26304D"/>'),
  rear: end('#E5484D', '<path d="m180 180 14-20h20l-14 20zm26 0 14-20h6l-14 20z" fill="#0B875B"/>'),
  left: `<g transform="matrix(-1 0 0 1 400 0)">${FLANK}</g>`,
  right: FLANK,
}

export const carPhoto = (side: CarSide): string => picture(STREET + CAR_VIEWS[side])

const HAIR = ['#4A3426', '#C89B52', '#23242B', '#8A4B2A']
const SHIRTS = ['#2B54E6', '#0B875B', '#6B35C4', '#C2610A', '#3F4668']

/** Head and shoulders on a 200 × 220 area. Each number gives another look. */
const portrait = (look: number): string => `<path d="M10 220q4-58 70-64h40q66 6 70 64z" fill="${SHIRTS[look % SHIRTS.length]}"/>
  <path d="M82 130h36v30q-18 18-36 0z" fill="#E2B08C"/><ellipse cx="100" cy="92" rx="43" ry="52" fill="#F0C5A3"/>
  <path d="M54 96q-8-66 46-66t46 66q-4-26-18-36-24 14-60 12-10 8-14 24z" fill="${HAIR[look % HAIR.length]}"/>
  <path d="M84 92v3m32-3v3m-29 24q13 10 26 0" fill="none" stroke="#4A3426" stroke-width="4.5" stroke-linecap="round"/>`

export const selfiePhoto = (look: number): string =>
  picture(`<rect width="400" height="300" fill="#DCE3EE"/><g transform="translate(80 36) scale(1.2)">${portrait(look)}</g>`)

/** `lines` are the numbered fields beside the portrait. */
export const licencePhoto = (look: number, lines: string[]): string => picture(`<rect width="400" height="300" fill="#8B7763"/>
  <rect x="24" y="40" width="352" height="220" rx="14" fill="#F6DFE3"/>
  <text x="42" y="74" font-size="15" font-weight="bold" fill="#27407F">DRIVING LICENCE</text>
  <text x="358" y="74" font-size="11" text-anchor="end" fill="#B0485A">SPECIMEN</text>
  <rect x="42" y="96" width="110" height="136" fill="#DCE3EE"/><g transform="translate(42 111) scale(.55)">${portrait(look)}</g>
  ${lines.map((line, index) => `<text x="168" y="${116 + index * 28}" font-size="13" fill="#121829">${index + 1}. ${line}</text>`).join('')}`)
