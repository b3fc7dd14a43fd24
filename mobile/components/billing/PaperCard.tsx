import type { Paper } from '@hvilina/types/driver'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import Logo from '@/components/ui/Logo'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import Figure from './Figure'

interface PaperCardProps {
  title: string
  paper: Paper
  children: ReactNode
}

/** The frame of a receipt or a credit note: its number and date above, its VAT and seller below. */
const PaperCard = ({ title, paper: { issuedAt, seller, vatPct, vat }, children }: PaperCardProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <Card>
      <Row gap={12}>
        <Logo size={40} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">{title}</Text>
          <Text variant="caption">{format.dateTime(issuedAt)}</Text>
        </View>
      </Row>
      <Divider />
      {children}
      {vatPct > 0
        ? <Figure tone="muted" label={t('billing.receipt.vat', { percent: format.number(vatPct) })} value={format.money(vat)} />
        : <Text tone="muted">{t('billing.receipt.noVat')}</Text>}
      <Divider />
      <Text variant="caption" selectable>
        {[seller.name, t('billing.receipt.taxId', { taxId: seller.taxId }), seller.address, seller.email].join('\n')}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
})

export default PaperCard
