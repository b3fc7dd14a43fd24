import type { ReactNode } from 'react'
import FormDialog, { type FormDialogProps } from '@/components/forms/FormDialog'
import TextInput from '@/components/forms/TextInput'
import { strings } from '@/lang/common'

interface ReasonDialogProps<Fields extends { reason: string }, Values> extends FormDialogProps<Fields, Values> {
  /** For a reason that goes further than the audit log. */
  reasonHint?: string
}

/** An action that goes on record: its own inputs, if it has any, and then the reason. */
const ReasonDialog = <Fields extends { reason: string }, Values>(props: ReasonDialogProps<Fields, Values>): ReactNode => {
  const { reasonHint = strings.REASON_HINT, children, ...dialog } = props
  return (
    <FormDialog {...dialog}>
      {children}
      <TextInput name="reason" label={strings.REASON} hint={reasonHint} multiline minRows={2} autoFocus={!children} />
    </FormDialog>
  )
}

export default ReasonDialog
