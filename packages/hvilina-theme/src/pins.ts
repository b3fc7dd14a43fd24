import { CLASS_GLYPHS, PIN } from './marks'
import { CLASS_TONES, palettes } from './palette'

type CarClass = keyof typeof CLASS_GLYPHS

/** The inside of a square SVG whose side is `size` px. Its shadow reaches a little past that. */
export interface PinDrawing {
  size: number
  svg: string
}

// Pins keep their light colours on a dark map too, where their white ring sets them off.
const { light } = palettes

const SHADOW = `style="filter:drop-shadow(0 2px 2.5px ${light.text}44)"`

export const pinDisc = (size: number, fill: string, ring: string = light.surface): string =>
  `<circle cx="50%" cy="50%" r="${(size - PIN.ring) / 2}" fill="${fill}" stroke="${ring}" stroke-width="${PIN.ring}" ${SHADOW}/>`

export const drawCarPin = (carClass: CarClass, size: number, colour: string = light[CLASS_TONES[carClass]]): PinDrawing => ({
  size,
  svg: `${pinDisc(size, colour)}
    <path d="${CLASS_GLYPHS[carClass]}" transform="scale(${size / 42}) translate(9 9)" fill="${light.surface}" fill-rule="evenodd"/>`,
})

export const POSITION_PIN: PinDrawing = {
  size: 48,
  svg: `<circle cx="50%" cy="50%" r="50%" fill="${light.brand}" opacity=".16"/>${pinDisc(18, light.brand)}`,
}

export const START_PIN: PinDrawing = { size: 16, svg: pinDisc(16, light.surface, light.brand) }

/** Its point is the middle of its lower edge. */
export const DESTINATION_PIN: PinDrawing = {
  size: 40,
  svg: `<path d="M20 39S7 26 7 15a13 13 0 0 1 26 0c0 11-13 24-13 24z" fill="${light.brand}" stroke="${light.surface}" stroke-width="2" ${SHADOW}/>
    <circle cx="20" cy="15" r="5" fill="${light.surface}"/>`,
}
