import type { NoticeKind } from '@hvilina/types'
import type { MessageValues } from '../../lang/i18n'
import * as noticeModel from '../../models/accounts/noticeModel'
import type { Tx } from '../context'

export interface NewNotice {
  userId: string
  /** Its texts are `notice.<kind>.title` and `notice.<kind>.body`. */
  kind: NoticeKind
  blanks?: MessageValues
  rentalId?: string
  carId?: string
}

/** A notice commits with its cause. The caller holds the user's lock, which keeps the ids in the order of their commits. */
export const notify = async (tx: Tx, { blanks = {}, ...notice }: NewNotice): Promise<void> => {
  await noticeModel.insert(tx.db, { ...notice, blanks, createdAt: tx.clock.now() })
}
