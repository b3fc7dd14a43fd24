import { EARLIEST_BIRTH_DATE } from '@hvilina/rules'
import { type ReactElement, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import Field, { type FieldProps } from '@/components/form/Field'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

interface DateFieldProps extends FieldProps {
  /** A plain date, or empty. */
  value: string
  today: string
  /** How far before today the picker opens while the field is empty. */
  yearsBack: number
  onChangeText: (date: string) => void
  onBlur: () => void
}

/** A date in the past. It reports as a text field does, so a form treats the two alike. */
const DateField = ({ value, today, yearsBack, onChangeText, onBlur, ...field }: DateFieldProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { DatePicker } = useAdapters()
  const [picking, setPicking] = useState(false)
  const shown = value ? format.plainDate(value) : t('account.registration.chooseDate')

  const open = (): void => {
    Keyboard.dismiss()
    setPicking(true)
  }
  const close = (): void => {
    setPicking(false)
    onBlur()
  }
  const pick = (date: string): void => {
    onChangeText(date)
    close()
  }

  return (
    <Field {...field} focused={picking}>
      <Touchable aria-label={`${field.label}: ${shown}`} accessibilityHint={field.error ?? field.hint} onPress={open}>
        <Row spread style={styles.input}>
          <Text tone={value ? 'text' : 'muted'} style={styles.date}>{shown}</Text>
          <Icon name="calendar-blank-outline" tone="muted" />
        </Row>
      </Touchable>
      {picking && (
        <DatePicker
          title={field.label}
          value={value || `${parseInt(today) - yearsBack}-01-01`}
          min={EARLIEST_BIRTH_DATE}
          max={today}
          onPick={pick}
          onCancel={close}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: 16 },
  date: { fontSize: 16 },
})

export default DateField
