import { MenuItem } from '@mui/material'
import type { ReactNode } from 'react'
import TextInput, { type InputProps } from '@/components/forms/TextInput'

/** `options` are labels by value. */
const SelectInput = ({ options, ...props }: InputProps & { options: Record<string, string> }): ReactNode => (
  <TextInput select {...props}>
    {Object.entries(options).map(([value, label]) => <MenuItem key={value} value={value}>{label}</MenuItem>)}
  </TextInput>
)

export default SelectInput
