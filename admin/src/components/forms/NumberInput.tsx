import type { ReactNode } from 'react'
import ParsedInput from '@/components/forms/ParsedInput'
import type { InputProps } from '@/components/forms/TextInput'

const parse = (text: string): number => Number(text.replace(',', '.').replace(/\s/g, ''))

const NumberInput = (props: InputProps): ReactNode => <ParsedInput parse={parse} show={String} inputMode="decimal" {...props} />

export default NumberInput
