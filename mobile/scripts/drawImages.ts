// Draws the app's icons, splash image and map markers into assets/. Run it after a change to the marks in @hvilina/theme.
import { DESTINATION_PIN, drawCarPin, LOGO, palettes, PIN, type PinDrawing, POSITION_PIN, START_PIN } from '@hvilina/theme'
import { CAR_CLASSES } from '@hvilina/types/driver'
import sharp, { type Sharp } from 'sharp'

const SHADOW_ROOM = 8
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 }

const { brand, onBrand } = palettes.light

/** `margin` is left free around the drawing, in its own units. */
const render = ({ size, svg }: PinDrawing, px: number, margin = 0): Sharp => sharp(Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="0 0 ${size + 2 * margin} ${size + 2 * margin}">
    <svg x="${margin}" y="${margin}" width="${size}" height="${size}" overflow="visible">${svg}</svg>
  </svg>`,
))

// The hands are cut out of the pin, since Android keeps only the outline of a themed or a notification icon.
const mark: PinDrawing = {
  size: LOGO.size,
  svg: `<mask id="hands">
      <path d="${LOGO.pin}" fill="white"/>
      <path d="${LOGO.hands}" fill="none" stroke="black" stroke-width="${LOGO.handsWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${LOGO.pin}" fill="${onBrand}" mask="url(#hands)"/>`,
}

const tile = (radius: number): PinDrawing => ({ ...mark, svg: `<rect width="100%" height="100%" rx="${radius}" fill="${brand}"/>${mark.svg}` })

const markers: Record<string, PinDrawing> = { position: POSITION_PIN, start: START_PIN, destination: DESTINATION_PIN }
for (const carClass of CAR_CLASSES) {
  markers[carClass] = drawCarPin(carClass, PIN.size)
  markers[`${carClass}-chosen`] = drawCarPin(carClass, PIN.chosenSize)
}

const images: Record<string, Sharp> = {
  // The App Store takes no icon with an alpha channel, and rounds the corners itself.
  icon: render(tile(0), 1024).removeAlpha(),
  // A launcher may crop all but the middle two thirds.
  'adaptive-icon': render(mark, 1024, 13),
  'notification-icon': render(mark, 96, -5),
  splash: render(tile(LOGO.radius), 512),
}
for (const [name, drawing] of Object.entries(markers)) {
  for (const [suffix, density] of Object.entries(DENSITIES)) {
    images[`markers/${name}${suffix}`] = render(drawing, (drawing.size + 2 * SHADOW_ROOM) * density, SHADOW_ROOM)
  }
}

for (const [name, image] of Object.entries(images)) {
  void image.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`)
}
