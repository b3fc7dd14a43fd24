import { isActive } from '@hvilina/rules'
import { officeRentalApi, type RentalStory } from '@hvilina/types'
import { Button, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import CorrectButton from '../actions/CorrectButton'
import BillLines from '../bill/BillLines'
import ChargeLines from '../bill/ChargeLines'
import ChargeChip from '../ChargeChip'
import Panel from '@/components/layout/Panel'
import { strings } from '@/lang/support/bill'
import { urlOf } from '@/services/apiClient'

const BillPanel = ({ story }: { story: RentalStory }): ReactNode => {
  const { rental } = story
  const { id, payment } = rental
  const lines = <BillLines bill={rental} total={isActive(rental.state) ? strings.SO_FAR : strings.TOTAL} />
  if (!payment) {
    return <Panel title={strings.BILL}>{lines}</Panel>
  }
  return (
    <Panel title={strings.BILL} actions={<ChargeChip status={payment.chargeStatus} writtenOff={payment.writtenOff} />}>
      <ChargeLines charge={payment}>{lines}</ChargeLines>
      <Stack direction="row" flexWrap="wrap" gap={1}>
        <CorrectButton charge={payment} story={story} />
        <Button href={urlOf(officeRentalApi.receipt, { params: { id } })} target="_blank">{strings.RECEIPT(payment.receiptNumber)}</Button>
      </Stack>
    </Panel>
  )
}

export default BillPanel
