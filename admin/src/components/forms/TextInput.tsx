import { InputAdornment, TextField, type TextFieldProps } from '@mui/material'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'

export type InputProps = Omit<TextFieldProps, 'name' | 'label'> & {
  name: string
  label: string
  /** Stands under the input until an error takes its place. An error of form keeps it, since it names the right form. */
  hint?: ReactNode
  unit?: string
}

const TextInput = ({ name, hint, unit, inputMode, ...props }: InputProps): ReactNode => {
  const { field: { ref, value, ...field }, fieldState: { error } } = useController({ name })
  return (
    <TextField
      {...field}
      inputRef={ref}
      value={value ?? ''}
      error={Boolean(error)}
      helperText={error?.type === 'invalid_format' ? <>{error.message} {hint}</> : error?.message ?? hint}
      slotProps={{
        htmlInput: { inputMode },
        input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
        inputLabel: { shrink: true },
      }}
      fullWidth
      {...props}
    />
  )
}

export default TextInput
