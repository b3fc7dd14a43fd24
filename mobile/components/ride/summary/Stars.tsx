import { fixedColours } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Icon, { Glyph } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import useT from '@/hooks/useT'

const SCALE = [1, 2, 3, 4, 5]
const SIZE = 36

const Stars = ({ value, onChange }: { value: number, onChange: (stars: number) => void }): ReactElement => {
  const t = useT()
  return (
    <Row gap={0} role="radiogroup" aria-label={t('ride.rating.title')} style={styles.stars}>
      {SCALE.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('ride.rating.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          {count <= value
            ? <Glyph name="star" size={SIZE} color={fixedColours.star} aria-hidden />
            : <Icon name="star-outline" size={SIZE} tone="outline" />}
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: { alignItems: 'center' },
})

export default Stars
