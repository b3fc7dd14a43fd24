import { cardName } from '@hvilina/format'
import type { Charge } from '@hvilina/types'
import { Divider, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import CreditLines from './CreditLines'
import Sums from './Sums'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/bill'

/** How what `children` bill was paid, and what has come off it since. */
const ChargeLines = ({ charge, children }: { charge: Charge, children: ReactNode }): ReactNode => {
  const { format } = useOffice()
  const { amount, bonusUsed, cash, card, owed, writtenOff, total, creditNotes } = charge
  const captured = creditNotes.reduce((rest, note) => rest - note.offDebt, cash - owed - writtenOff)
  return (
    <Stack gap={1.25} divider={<Divider />}>
      {children}
      {amount > 0 && (
        <Sums
          sums={[
            bonusUsed > 0 && { label: strings.BY_BONUS, value: format.money(bonusUsed) },
            { label: card ? cardName(card) : strings.BY_CARD, value: format.money(captured) },
            writtenOff > 0 && { label: strings.WRITTEN_OFF, value: format.money(writtenOff) },
            owed > 0 && { label: strings.OWED, value: format.money(owed), tone: 'danger' },
          ]}
        />
      )}
      {creditNotes.map((note) => (
        <CreditLines
          key={note.number}
          heading={{ label: strings.CREDIT_NOTE(note.number), value: format.money(-note.amount), tone: 'success' }}
          credit={note}
        />
      ))}
      {creditNotes.length > 0 && <Sums sums={[{ label: strings.CORRECTED_TOTAL, value: format.money(total), strong: true }]} />}
    </Stack>
  )
}

export default ChargeLines
