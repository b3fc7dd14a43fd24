import { NOTE_MAX_LENGTH, problemKindSchema } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import ChoiceRow from '@/components/form/ChoiceRow'
import TextField from '@/components/form/TextField'
import PhotoSlot from '@/components/photo/PhotoSlot'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { forgetPhotos, useKeptPhoto } from '@/stores/photoStore'
import { editDraft, photoSlotOf, useDraft } from '@/stores/rentalDraftStore'

const ProblemFields = ({ rental: { id, state } }: RentalProps): ReactElement => {
  const t = useT()
  const { problemKind, problemNote } = useDraft(id)
  const slot = photoSlotOf(id, 'problem')
  const photo = useKeptPhoto(slot)
  const kinds = problemKindSchema.options.filter((kind) => kind !== 'not_there' || state !== 'driving')
  return (
    <>
      <Card list role="radiogroup" aria-label={t('ride.problem.what')}>
        {kinds.map((kind) => (
          <ChoiceRow
            key={kind}
            role="radio"
            title={t(`ride.problem.kinds.${kind}`)}
            checked={kind === problemKind}
            onPress={() => editDraft(id, { problemKind: kind })}
          />
        ))}
      </Card>
      <TextField
        label={t('ride.problem.note')}
        value={problemNote}
        onChangeText={(typed) => editDraft(id, { problemNote: typed })}
        maxLength={NOTE_MAX_LENGTH}
        multiline
      />
      <PhotoSlot slot={slot} label={t('ride.problem.photo')} source="back" />
      {photo && <Button kind="text" label={t('ride.problem.removePhoto')} onPress={() => forgetPhotos([slot])} />}
    </>
  )
}

export default ProblemFields
