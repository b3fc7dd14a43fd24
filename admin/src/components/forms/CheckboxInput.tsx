import { Checkbox, FormControlLabel } from '@mui/material'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'

const CheckboxInput = ({ name, label }: { name: string, label: string }): ReactNode => {
  const { field } = useController({ name })
  return <FormControlLabel label={label} control={<Checkbox checked={Boolean(field.value)} onChange={field.onChange} />} sx={{ my: -1 }} />
}

export default CheckboxInput
