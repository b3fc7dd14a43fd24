import { type Language, reasonedSchema } from '@hvilina/types'
import { Chip, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'
import FormDialog from '@/components/forms/FormDialog'
import TextInput from '@/components/forms/TextInput'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/people/applicants'
import STOCK_REASONS from '@/lang/people/stockReasons'

/** A chip fills in its reason in the applicant's language. */
const StockReasons = ({ language }: { language: Language }): ReactNode => {
  const { setValue } = useFormContext()
  return (
    <Stack direction="row" flexWrap="wrap" gap={1}>
      {STOCK_REASONS.map(({ label, ...texts }) => (
        <Chip key={label} label={label} variant="outlined" onClick={() => setValue('reason', texts[language], { shouldValidate: true })} />
      ))}
    </Stack>
  )
}

interface RejectDialogProps {
  /** The applicant's. */
  language: Language
  onReject: (reason: string) => Promise<void>
  onClose: () => void
}

const RejectDialog = ({ language, onReject, onClose }: RejectDialogProps): ReactNode => (
  <FormDialog
    danger
    title={strings.REJECT_TITLE}
    intro={strings.REJECT_INTRO[language]}
    confirm={strings.REJECT}
    done={strings.REJECTED}
    schema={reasonedSchema}
    onSubmit={({ reason }) => onReject(reason)}
    onClose={onClose}
  >
    <TextInput name="reason" label={common.REASON} multiline minRows={3} autoFocus />
    <StockReasons language={language} />
  </FormDialog>
)

export default RejectDialog
