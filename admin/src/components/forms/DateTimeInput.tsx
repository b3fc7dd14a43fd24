import { tz } from '@date-fns/tz'
import { wallTime } from '@hvilina/format'
import { parseISO } from 'date-fns'
import type { ReactNode } from 'react'
import ParsedInput from '@/components/forms/ParsedInput'
import type { InputProps } from '@/components/forms/TextInput'
import { useOffice } from '@/context/OfficeContext'

/** Typed in the country's time, wherever the operator sits; the form gets an instant in UTC. */
const DateTimeInput = (props: InputProps): ReactNode => {
  const { timeZone } = useOffice().country
  const parse = (text: string): string => new Date(parseISO(text, { in: tz(timeZone) })).toJSON()
  const show = (instant: string): string => {
    const { date, time } = wallTime(instant, timeZone)
    return `${date}T${time}`
  }
  return <ParsedInput type="datetime-local" parse={parse} show={show} {...props} />
}

export default DateTimeInput
