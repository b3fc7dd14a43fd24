import DateTimePicker from '@react-native-community/datetimepicker'
import { lightFormat } from 'date-fns/lightFormat'
import { type ReactElement, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import Dialog from '@/components/ui/Dialog'
import { useScheme } from '@/hooks/useColours'
import useT from '@/hooks/useT'
import type { DatePickerProps } from '@/ports'
import { useLanguage } from '@/stores/languageStore'

// The pickers work in the phone's time zone. Noon stays on its day whatever offset a past year had.
const atNoon = (date: string): Date => new Date(`${date}T12:00:00`)
const plainDateOf = (date: Date): string => lightFormat(date, 'yyyy-MM-dd')

/** Android brings its own dialog, which jumps back to `value` whenever it gets a new handler. */
const AndroidPicker = ({ value, min, max, onPick, onCancel }: DatePickerProps): ReactElement => {
  const t = useT()
  const [handlers] = useState({ onValueChange: (_: unknown, date: Date) => onPick(plainDateOf(date)), onDismiss: onCancel })
  return (
    <DateTimePicker
      value={atNoon(value)}
      minimumDate={atNoon(min)}
      maximumDate={atNoon(max)}
      startOnYearSelection
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      {...handlers}
    />
  )
}

const IosPicker = ({ title, value, min, max, onPick, onCancel }: DatePickerProps): ReactElement => {
  const [date, setDate] = useState(atNoon(value))
  return (
    <Dialog title={title} onConfirm={() => onPick(plainDateOf(date))} onCancel={onCancel}>
      <DateTimePicker
        display="spinner"
        value={date}
        minimumDate={atNoon(min)}
        maximumDate={atNoon(max)}
        locale={useLanguage()}
        themeVariant={useScheme()}
        onValueChange={(_, picked) => setDate(picked)}
        style={styles.wheels}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  // The wheels have a width of their own, which is more than a small phone's dialog leaves them.
  wheels: { alignSelf: 'center' },
})

export default Platform.OS === 'android' ? AndroidPicker : IosPicker
