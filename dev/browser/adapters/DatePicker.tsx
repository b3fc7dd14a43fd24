import { type ReactElement, useRef } from 'react'
import Dialog from '@/components/ui/Dialog'
import type { DatePickerProps } from '@/ports'

const DatePicker = ({ title, value, min, max, onPick, onCancel }: DatePickerProps): ReactElement => {
  const input = useRef<HTMLInputElement>(null)
  const confirm = (): void => {
    if (input.current?.reportValidity()) {
      onPick(input.current.value)
    }
  }

  return (
    <Dialog title={title} confirmLabel="OK" onConfirm={confirm} onCancel={onCancel}>
      <input ref={input} className="date-picker" type="date" aria-label={title} defaultValue={value} min={min} max={max} required autoFocus />
    </Dialog>
  )
}

export default DatePicker
