import type { CreditNote, Dispute } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CreditNoteLines from '@/components/billing/CreditNoteLines'
import Badge from '@/components/ui/Badge'
import Banner from '@/components/ui/Banner'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import type { Subject } from './subjects'

const Message = ({ from, at, text }: { from: 'you' | 'support', at: string, text: string }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { page, brandTint } = useColours()
  return (
    <View style={[styles.message, styles[from], { backgroundColor: from === 'you' ? page : brandTint }]}>
      <Text variant="caption">{t(`disputes.from.${from}`)} · {format.dateTime(at)}</Text>
      <Text selectable>{text}</Text>
    </View>
  )
}

const Outcome = ({ rentalId, note }: { rentalId: string, note: CreditNote }): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  return (
    <View style={styles.outcome}>
      <ListRow title={t('billing.receipt.creditNumber', { number: note.number })} onPress={() => navigate('Receipt', { rentalId })} />
      <CreditNoteLines note={note} />
    </View>
  )
}

const DisputeCard = ({ dispute, subject }: { dispute: Dispute, subject: Subject }): ReactElement => {
  const t = useT()
  const { rentalId, text, createdAt, answer, resolvedAt, creditNote } = dispute
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Row spread wrap gap={4}>
          <Text variant="heading" role="heading">{subject.title}</Text>
          {resolvedAt ? <Badge tone="success" label={t('disputes.answered')} /> : <Badge tone="warning" label={t('disputes.waiting')} />}
        </Row>
        <Text variant="caption">{subject.detail}</Text>
      </View>
      <Message from="you" at={createdAt} text={text} />
      {answer && resolvedAt ? (
        <>
          <Message from="support" at={resolvedAt} text={answer} />
          {creditNote ? <Outcome rentalId={rentalId} note={creditNote} /> : <Text variant="caption">{t('disputes.unchanged')}</Text>}
        </>
      ) : <Banner icon="bell-outline" text={t('disputes.willTell')} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { gap: 4 },
  outcome: { gap: 6, marginTop: -8 },
  message: { gap: 2, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.control },
  you: { marginLeft: 16, borderBottomRightRadius: 4 },
  support: { marginRight: 16, borderBottomLeftRadius: 4 },
})

export default DisputeCard
