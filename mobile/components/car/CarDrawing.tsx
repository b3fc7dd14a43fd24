import { CLASS_TONES, fixedColours, palettes } from '@hvilina/theme'
import type { Car } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { type DimensionValue, View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'
import { CANVAS, CAR_SHAPES } from './carShapes'

const { carBody, carEdge, carGlass, headlight, tailLight, ink, shadow } = fixedColours

const CarDrawing = ({ car, width }: { car: Pick<Car, 'body' | 'class'>, width: DimensionValue }): ReactElement => {
  const shape = CAR_SHAPES[car.body]
  const cy = CANVAS.ground - shape.wheelRadius
  return (
    <View aria-hidden style={{ width, aspectRatio: CANVAS.width / CANVAS.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Ellipse cx={CANVAS.width / 2} cy={CANVAS.ground} rx={90} ry={4} fill={shadow} />
        <Path d={shape.body} fill={carBody} stroke={carEdge} strokeWidth={1.2} />
        <Path d={shape.seams} fill="none" stroke={carEdge} strokeWidth={1.2} strokeLinecap="round" />
        <Path d={shape.glass} fill={carGlass} />
        <Path d={shape.stripe} fill={palettes.light[CLASS_TONES[car.class]]} />
        <Path d={shape.headlight} fill={headlight} />
        <Path d={shape.tailLight} fill={tailLight} />
        {shape.axles.map((cx) => (
          <G key={cx}>
            <Circle cx={cx} cy={cy} r={shape.wheelRadius} fill={ink} />
            <Circle cx={cx} cy={cy} r={shape.wheelRadius * 0.55} fill={carEdge} />
            <Circle cx={cx} cy={cy} r={2.4} fill={carGlass} />
          </G>
        ))}
      </Svg>
    </View>
  )
}

export default CarDrawing
