import { parseMoney } from '@hvilina/format'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import ParsedInput from '@/components/forms/ParsedInput'
import type { InputProps } from '@/components/forms/TextInput'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/validation'

// A schema's bounds are kopecks, which the operator never sees.
const OUT_OF_BOUNDS: Partial<Record<string, string>> = { too_small: strings.AMOUNT_TOO_SMALL, too_big: strings.AMOUNT_TOO_BIG }

/** Typed in roubles; the form gets kopecks. */
const MoneyInput = (props: InputProps): ReactNode => {
  const { country, format } = useOffice()
  const { field, fieldState: { error } } = useController({ name: props.name })
  const problem = error && (Number.isNaN(field.value) ? strings.NOT_AN_AMOUNT : OUT_OF_BOUNDS[error.type] ?? error.message)
  return (
    <ParsedInput
      parse={(text) => parseMoney(text, country.currencySign) ?? NaN}
      show={format.amount}
      unit={country.currencySign}
      inputMode="decimal"
      helperText={problem ?? props.hint}
      {...props}
    />
  )
}

export default MoneyInput
