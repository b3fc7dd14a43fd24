import { formatPhone } from '@hvilina/format'
import type { User } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import STATUS_LOOKS from './statusLooks'

const Detail = ({ label, value }: { label: string, value: string }): ReactElement => (
  <Row spread wrap accessible>
    <Text tone="muted">{label}</Text>
    <Text variant="strong">{value}</Text>
  </Row>
)

const DetailsCard = ({ user }: { user: User }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { line } = useColours()
  const { navigate } = useAppNavigation()
  const { status, fullName, phone, birthDate, licenceNumber, licenceIssued } = user
  return (
    <Card style={styles.card}>
      <Text variant="title">{fullName ?? formatPhone(phone)}</Text>
      <Row spread wrap>
        {fullName ? <Text tone="muted">{formatPhone(phone)}</Text> : null}
        <Badge {...STATUS_LOOKS[status]} label={t(`account.status.${status}.name`)} />
      </Row>
      {birthDate && licenceNumber && licenceIssued && (
        <View style={[styles.details, { borderColor: line }]}>
          <Detail label={t('account.fields.birthDate')} value={format.plainDate(birthDate)} />
          <Detail label={t('account.fields.licenceNumber')} value={licenceNumber} />
          <Detail label={t('account.fields.licenceIssued')} value={format.plainDate(licenceIssued)} />
        </View>
      )}
      {status === 'blocked'
        ? <ListRow icon="information-outline" title={t('account.profile.aboutBlock')} onPress={() => navigate('ApplicationStatus')} />
        : <ListRow icon="pencil-outline" title={t(status === 'guest' ? 'menu.register' : 'account.profile.change')} onPress={() => navigate('Registration')} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 4 },
  details: { gap: 8, marginTop: 8, paddingVertical: 12, borderTopWidth: 1, borderBottomWidth: 1 },
})

export default DetailsCard
