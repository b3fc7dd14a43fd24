import { cardExpiry } from '@hvilina/format'
import { palettes } from '@hvilina/theme'
import type { Card } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'
import { FONTS, RADIUS } from '@/config/theme'

const WIDTH = 320
const HEIGHT = 176
const { brand, onBrand } = palettes.light

/** A drawing of a bank card. The list under it says the same in words. */
const CardPicture = ({ card }: { card: Card }): ReactElement => (
  <View aria-hidden style={styles.card}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={brand} />
      <G fill={onBrand}>
        <Circle cx={300} cy={10} r={120} opacity={0.08} />
        <Circle cx={300} cy={10} r={72} opacity={0.08} />
        <Rect x={24} y={26} width={40} height={30} rx={7} opacity={0.85} />
        <Path d="M24 36h13m-13 10h13m14-10h13m-13 10h13M37 26v30m14-30v30" stroke={brand} strokeWidth={1.2} opacity={0.5} />
        <Text x={296} y={48} textAnchor="end" fontFamily={FONTS.extraBold} fontSize={20}>{card.brand}</Text>
        <Text x={24} y={148} fontFamily={FONTS.extraBold} fontSize={24}>{`•••• ${card.last4}`}</Text>
        <Text x={296} y={147} textAnchor="end" fontFamily={FONTS.bold} fontSize={15}>{cardExpiry(card)}</Text>
      </G>
    </Svg>
  </View>
)

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 400, alignSelf: 'center', aspectRatio: WIDTH / HEIGHT, borderRadius: RADIUS.control, overflow: 'hidden' },
})

export default CardPicture
