import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import TextInput, { type InputProps } from '@/components/forms/TextInput'

type ParsedInputProps<Value> = InputProps & {
  parse: (text: string) => Value
  show: (value: Value) => string
}

/** Keeps the text as it is typed, and gives the form what it means: null for none. */
const ParsedInput = <Value extends string | number>({ parse, show, ...props }: ParsedInputProps<Value>): ReactNode => {
  const { field } = useController({ name: props.name })
  const [typed, setTyped] = useState('')
  const read = (text: string): Value | null => (text.trim() === '' ? null : parse(text))
  const value: Value | null = field.value ?? null
  const shown = (): string => (value === null ? '' : show(value))
  return (
    <TextInput
      {...props}
      value={Object.is(read(typed), value) ? typed : shown()}
      onChange={({ target }) => {
        setTyped(target.value)
        field.onChange(read(target.value))
      }}
    />
  )
}

export default ParsedInput
