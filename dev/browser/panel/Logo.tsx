import { LOGO, palettes } from '@hvilina/theme'
import type { ReactElement } from 'react'

const { brand, onBrand } = palettes.light

const Logo = (): ReactElement => (
  <svg width={36} height={36} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
    <rect width={LOGO.size} height={LOGO.size} rx={LOGO.radius} fill={brand} />
    <path d={LOGO.pin} fill={onBrand} />
    <path d={LOGO.hands} fill="none" stroke={brand} strokeWidth={LOGO.handsWidth} strokeLinecap="round" strokeLinejoin="round" />
  </svg>
)

export default Logo
