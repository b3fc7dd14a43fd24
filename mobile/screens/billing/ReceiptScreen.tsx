import { formatPlate } from '@hvilina/format'
import { type LaterPaper, type Receipt, receiptApi } from '@hvilina/types/driver'
import type { StaticScreenProps } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import BillLines from '@/components/billing/BillLines'
import CreditNoteLines from '@/components/billing/CreditNoteLines'
import Figure from '@/components/billing/Figure'
import PaperCard from '@/components/billing/PaperCard'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Divider from '@/components/ui/Divider'
import Text from '@/components/ui/Text'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { download } from '@/services/apiClient'
import { queryOf } from '@/services/queries'
import * as toast from '@/utils/toast'

const TIMES = ['booked', 'started', 'ended', 'locked'] as const

const TripReceipt = ({ receipt }: { receipt: Receipt }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <PaperCard title={t('billing.receipt.number', { number: receipt.number })} paper={receipt}>
      <Figure tone="muted" label={t('billing.receipt.rental')} value={String(receipt.rentalNumber)} />
      <Figure tone="muted" label={t('billing.receipt.car')} value={`${receipt.model}\n${formatPlate(receipt.plate)}`} />
      {TIMES.map((name) => {
        const time = receipt[`${name}At`]
        return time !== null && <Figure key={name} tone="muted" label={t(`billing.receipt.${name}`)} value={format.dateTime(time)} />
      })}
      {receipt.startedAt !== null && (
        <Figure tone="muted" label={t('billing.receipt.distance')} value={format.distance(receipt.distanceKm * 1000)} />
      )}
      <Divider />
      <BillLines {...receipt} />
      <Figure label={t('billing.bill.byCard')} value={format.money(receipt.cash)} />
    </PaperCard>
  )
}

const Addendum = ({ paper }: { paper: LaterPaper }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const title = t(paper.kind === 'credit' ? 'billing.receipt.creditNumber' : 'billing.receipt.number', { number: paper.number })
  return (
    <PaperCard title={title} paper={paper}>
      <Text>{paper.reason}</Text>
      {paper.kind === 'fine' && <Figure label={t('billing.bill.fine')} value={format.money(paper.amount)} />}
      {paper.kind === 'credit' && (
        <>
          <Figure tone="muted" label={t('billing.receipt.corrects')} value={paper.corrects} />
          <CreditNoteLines note={paper} />
        </>
      )}
    </PaperCard>
  )
}

const ReceiptScreen = ({ route: { params: { rentalId } } }: StaticScreenProps<{ rentalId: string }>): ReactElement => {
  const t = useT()
  const { sharePdf } = useAdapters()
  const input = { params: { id: rentalId } }
  const query = useQuery(queryOf(receiptApi.read, input))
  const pdf = useMutation({
    mutationFn: async () => sharePdf(`hvilina-${query.data?.number}.pdf`, await download(receiptApi.read, input)),
    onError: toast.failure,
  })
  const reason = useOfflineReason()
  const save = <Button icon="tray-arrow-down" label={t('billing.receipt.pdf')} reason={reason} busy={pdf.isPending} onPress={pdf.mutate} />
  return (
    <Screen title={t('billing.receipt.title')} shows={[query]} footer={query.data && save}>
      <QueryView query={query}>
        {(receipt) => (
          <>
            <TripReceipt receipt={receipt} />
            {receipt.later.map((paper) => <Addendum key={paper.number} paper={paper} />)}
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default ReceiptScreen
