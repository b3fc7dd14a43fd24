import { type Damage, damageApi, damageNoteSchema } from '@hvilina/types'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import FormDialog from '@/components/forms/FormDialog'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import Quote from '@/components/support/Quote'
import { strings } from '@/lang/fleet/damage'
import { call } from '@/services/apiClient'

/**
 * Words known damage for drivers: from a driver's report, or with none, as staff found it.
 * The note starts empty, because it outlives the reporter's account and their own words must not.
 */
export const DamageNoteDialog = ({ carId, report, onClose }: { carId: string, report?: Damage, onClose: () => void }): ReactNode => (
  <FormDialog
    title={strings.RECORD}
    intro={strings.RECORD_INTRO}
    done={strings.RECORDED}
    schema={damageNoteSchema}
    onSubmit={(body) => call(report ? damageApi.accept : damageApi.record, { params: { id: report?.id ?? carId }, body })}
    onClose={onClose}
  >
    {report?.driverNote && <Quote>{report.driverNote}</Quote>}
    <TextInput name="note" label={strings.NOTE} placeholder={strings.NOTE_EXAMPLE} multiline minRows={2} autoFocus />
  </FormDialog>
)

export const DamageOutcomeButton = ({ id, outcome }: { id: string, outcome: 'dismiss' | 'repair' }): ReactNode => {
  const { ACTION, INTRO, DONE } = strings.OUTCOMES[outcome]
  return (
    <DialogButton
      size="small"
      dialog={(close) => (
        <ReasonDialog
          title={ACTION}
          intro={INTRO}
          confirm={ACTION}
          done={DONE}
          schema={damageApi[outcome].body}
          onSubmit={(body) => call(damageApi[outcome], { params: { id }, body })}
          onClose={close}
        />
      )}
    >
      {ACTION}
    </DialogButton>
  )
}
