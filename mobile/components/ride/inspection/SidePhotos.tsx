import { CAR_SIDES } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import PhotoSlot from '@/components/photo/PhotoSlot'
import useT from '@/hooks/useT'
import { photoSlotOf } from '@/stores/rentalDraftStore'

const SidePhotos = ({ rentalId }: { rentalId: string }): ReactElement => {
  const t = useT()
  return (
    <View style={styles.grid}>
      {CAR_SIDES.map((side) => (
        <PhotoSlot
          key={side}
          slot={photoSlotOf(rentalId, side)}
          label={t(`ride.inspection.${side}.label`)}
          prompt={t('ride.inspection.aim', { side: t(`ride.inspection.${side}.name`) })}
          source="back"
          style={styles.slot}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  slot: { flexGrow: 1, flexBasis: '40%' },
})

export default SidePhotos
