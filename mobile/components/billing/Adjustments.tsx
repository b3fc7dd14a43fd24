import type { Charge, Payment } from '@hvilina/types/driver'
import { Fragment, type ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import ChargeBadge from './ChargeBadge'
import CreditNoteLines from './CreditNoteLines'

const Reductions = ({ charge: { creditNotes, writtenOff } }: { charge: Charge }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <>
      {creditNotes.map((note) => (
        <Card key={note.number} title={t('billing.credit.title')}>
          <Text tone="muted">{note.reason}</Text>
          <CreditNoteLines note={note} />
          <Text variant="caption">{t('billing.receipt.creditNumber', { number: note.number })} · {format.date(note.issuedAt)}</Text>
        </Card>
      ))}
      {writtenOff > 0 && <Banner tone="success" text={t('billing.bill.writtenOff', { amount: format.money(writtenOff) })} />}
    </>
  )
}

/** All that happened to a rental's money after its bill: the loyalty credit, corrections and fines. */
const Adjustments = ({ payment }: { payment: Payment }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <>
      {payment.loyaltyBonus > 0 && (
        <Banner tone="success" icon="gift-outline" text={t('billing.bill.loyalty', { amount: format.money(payment.loyaltyBonus) })} />
      )}
      <Reductions charge={payment} />
      {payment.fines.map((fine) => (
        <Fragment key={fine.chargeId}>
          <Card title={t('billing.bill.fine')}>
            <Row spread wrap>
              <Text variant="title">{format.money(fine.amount)}</Text>
              <ChargeBadge charge={fine} />
            </Row>
            <Text tone="muted">{fine.reason}</Text>
            <Text variant="caption">{t('billing.receipt.number', { number: fine.receiptNumber })} · {format.date(fine.issuedAt)}</Text>
          </Card>
          <Reductions charge={fine} />
        </Fragment>
      ))}
    </>
  )
}

export default Adjustments
