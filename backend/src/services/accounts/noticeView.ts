import type { Notice } from '@hvilina/types'
import type { Voice } from '../../lang/i18n'
import type { NoticeRow } from '../../models/accounts/tables'

export const toNotice = (voice: Voice, { id, kind, blanks, rentalId, carId, read, createdAt }: NoticeRow): Notice => ({
  id: String(id),
  kind,
  title: voice.say(`notice.${kind}.title`, blanks),
  body: voice.say(`notice.${kind}.body`, blanks),
  rentalId,
  carId,
  read,
  createdAt: createdAt.toISOString(),
})
