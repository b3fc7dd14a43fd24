import type { billing as english } from '../en/billing'
import type { Translation } from '../translation'

export const billing: Translation<typeof english> = {
  'error.debt_open': 'У вас доўг %{amount}. Спачатку пагасіце яго.',
  'error.no_card': 'Спачатку прывяжыце банкаўскую картку.',
}
