import type { billing as english } from '../en/billing'
import type { Translation } from '../translation'

export const billing: Translation<typeof english> = {
  'error.debt_open': 'У вас долг %{amount}. Сначала погасите его.',
  'error.no_card': 'Сначала привяжите банковскую карту.',
}
