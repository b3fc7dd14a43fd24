import { Button, Dialog, DialogContent, type DialogProps, DialogTitle, Stack, Typography } from '@mui/material'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Form, type FormProps, SubmitButton } from '@/components/forms/Form'
import { strings } from '@/lang/common'

export interface FormDialogProps<Fields extends FieldValues, Values> extends FormProps<Fields, Values> {
  title: string
  /** What will happen. */
  intro?: ReactNode
  /** The words on its button. */
  confirm?: string
  danger?: boolean
  width?: DialogProps['maxWidth']
  onClose: () => void
}

/** Open for as long as it is rendered. Once something is typed, only Cancel or a success closes it. */
const FormDialog = <Fields extends FieldValues, Values>(props: FormDialogProps<Fields, Values>): ReactNode => {
  const { title, intro, confirm = strings.SAVE, danger, width = 'xs', onClose, onSubmit, ...form } = props
  const [typedIn, setTypedIn] = useState(false)
  return (
    <Dialog open fullWidth maxWidth={width} onClose={typedIn ? undefined : onClose} onInput={() => setTypedIn(true)}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Typography component="div" variant="body2" color="textSecondary" mb={intro ? 2.5 : 1.25}>{intro}</Typography>
        <Form
          {...form}
          onSubmit={(values) => onSubmit(values).then(onClose)}
          footer={(
            <Stack direction="row" justifyContent="end" gap={1}>
              <Button onClick={onClose}>{strings.CANCEL}</Button>
              <SubmitButton color={danger ? 'error' : 'primary'}>{confirm}</SubmitButton>
            </Stack>
          )}
        />
      </DialogContent>
    </Dialog>
  )
}

export default FormDialog
