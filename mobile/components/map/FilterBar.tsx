import { CLASS_GLYPHS, CLASS_TONES } from '@hvilina/theme'
import { CAR_CLASSES, type CarClass } from '@hvilina/types/driver'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import ChoiceRow from '@/components/form/ChoiceRow'
import Chip from '@/components/ui/Chip'
import Dialog from '@/components/ui/Dialog'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import { setMinFuel, toggleClass, useFilters } from '@/stores/filterStore'

const FUEL_LEVELS_PCT = [0, 30, 50, 70]

/** The glyph of the class's pins, so that the filters are the map's legend too. */
const ClassGlyph = ({ carClass }: { carClass: CarClass }): ReactElement => (
  <Svg width={18} height={18} viewBox="0 0 24 24" aria-hidden>
    <Path d={CLASS_GLYPHS[carClass]} fill={useColours()[CLASS_TONES[carClass]]} fillRule="evenodd" />
  </Svg>
)

const FuelDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
  const t = useT()
  const { minFuelPct } = useFilters()
  return (
    <Dialog title={t('map.fuel.title')} onCancel={onClose}>
      <View role="radiogroup" aria-label={t('map.fuel.title')}>
        {FUEL_LEVELS_PCT.map((pct) => (
          <ChoiceRow
            key={pct}
            role="radio"
            title={pct > 0 ? t('map.fuel.atLeast', { pct }) : t('map.fuel.any')}
            checked={pct === minFuelPct}
            onPress={() => {
              setMinFuel(pct)
              onClose()
            }}
          />
        ))}
      </View>
    </Dialog>
  )
}

const FilterBar = (): ReactElement => {
  const t = useT()
  const { classes, minFuelPct } = useFilters()
  const [askingFuel, setAskingFuel] = useState(false)
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar} contentContainerStyle={styles.chips}>
      {CAR_CLASSES.map((carClass) => (
        <Chip
          key={carClass}
          floating
          role="checkbox"
          leading={<ClassGlyph carClass={carClass} />}
          label={t(`car.classes.${carClass}`)}
          checked={classes.includes(carClass)}
          onPress={() => toggleClass(carClass)}
        />
      ))}
      <Chip
        floating
        icon="gas-station"
        label={minFuelPct > 0 ? t('map.fuel.chosen', { pct: minFuelPct }) : t('map.fuel.chip')}
        checked={minFuelPct > 0}
        aria-checked={undefined}
        onPress={() => setAskingFuel(true)}
      />
      {askingFuel && <FuelDialog onClose={() => setAskingFuel(false)} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 10 },
})

export default FilterBar
