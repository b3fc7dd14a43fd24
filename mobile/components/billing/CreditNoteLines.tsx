import type { Credit } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import Figure from './Figure'

const PARTS = ['amount', 'toCard', 'toBonus', 'offDebt'] as const

/** What a correction took off a bill and where it went, as rows for a `Card`. */
const CreditNoteLines = ({ note }: { note: Credit }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <>
      {PARTS.filter((part) => note[part] > 0).map((part) => (
        <Figure key={part} tone={part === 'amount' ? 'text' : 'success'} label={t(`billing.credit.${part}`)} value={format.money(note[part])} />
      ))}
      {note.passMinutes > 0 && (
        <Figure tone="success" label={t('billing.credit.passMinutes')} value={t('car.minutes', { minutes: note.passMinutes })} />
      )}
    </>
  )
}

export default CreditNoteLines
