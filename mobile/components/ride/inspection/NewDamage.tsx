import { NOTE_MAX_LENGTH } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceRow from '@/components/form/ChoiceRow'
import TextField from '@/components/form/TextField'
import PhotoSlot from '@/components/photo/PhotoSlot'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import useT from '@/hooks/useT'
import { forgetPhotos } from '@/stores/photoStore'
import { editDraft, photoSlotOf, useDraft } from '@/stores/rentalDraftStore'

const NewDamage = ({ rentalId }: { rentalId: string }): ReactElement => {
  const t = useT()
  const { noNewDamage, damageNote } = useDraft(rentalId)
  const slot = photoSlotOf(rentalId, 'damage')

  const removeNote = (): void => {
    editDraft(rentalId, { damageNote: null })
    forgetPhotos([slot])
  }

  return (
    <Card list>
      <ChoiceRow
        role="checkbox"
        title={t('ride.inspection.noNewDamage')}
        checked={noNewDamage}
        onPress={() => editDraft(rentalId, { noNewDamage: !noNewDamage })}
      />
      {damageNote === null ? (
        <ListRow
          icon="plus"
          title={t('ride.inspection.addNote')}
          trailing={null}
          onPress={() => editDraft(rentalId, { damageNote: '', noNewDamage: false })}
        />
      ) : (
        <View style={styles.note}>
          <TextField
            label={t('ride.inspection.note')}
            value={damageNote}
            onChangeText={(typed) => editDraft(rentalId, { damageNote: typed })}
            maxLength={NOTE_MAX_LENGTH}
            multiline
          />
          <PhotoSlot slot={slot} label={t('ride.inspection.damagePhoto')} source="back" />
          <Button kind="text" label={t('ride.inspection.removeNote')} onPress={removeNote} />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  note: { gap: 8 },
})

export default NewDamage
