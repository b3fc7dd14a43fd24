import type { ReactNode } from 'react'
import TextInput from '@/components/forms/TextInput'
import { strings } from '@/lang/staff/signIn'

const CodeInput = (): ReactNode => (
  <TextInput name="code" label={strings.CODE} hint={strings.CODE_HINT} autoComplete="one-time-code" inputMode="numeric" />
)

export default CodeInput
