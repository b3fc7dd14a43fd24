import { LOGO, palettes } from '@hvilina/theme'
import type { ReactElement } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

const { brand, onBrand } = palettes.light

const Logo = ({ size }: { size: number }): ReactElement => (
  <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
    <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.radius} fill={brand} />
    <Path d={LOGO.pin} fill={onBrand} />
    <Path d={LOGO.hands} fill="none" stroke={brand} strokeWidth={LOGO.handsWidth} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
)

export default Logo
