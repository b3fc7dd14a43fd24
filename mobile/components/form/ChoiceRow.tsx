import type { ReactElement, ReactNode } from 'react'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const

interface ChoiceRowProps {
  role: keyof typeof MARKS
  title: string
  detail?: string
  checked: boolean
  onPress: () => void
  disabled?: boolean
  trailing?: ReactNode
}

/** A checkbox or a radio button with its text. */
const ChoiceRow = ({ role, checked, trailing = null, ...row }: ChoiceRowProps): ReactElement => (
  <ListRow
    {...row}
    role={role}
    aria-checked={checked}
    leading={<Icon name={MARKS[role][checked ? 'on' : 'off']} size={24} tone={checked ? 'brand' : 'outline'} />}
    trailing={trailing}
  />
)

export default ChoiceRow
