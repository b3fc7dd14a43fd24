import type { Tone } from '@hvilina/theme'
import type { Notice, NoticeKind } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS } from '@/config/theme'
import useOpenNotice from '@/hooks/account/useOpenNotice'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import STATUS_LOOKS from './statusLooks'

const LOOKS: Record<NoticeKind, { icon: IconName, tone: Tone }> = {
  approved: STATUS_LOOKS.approved,
  rejected: STATUS_LOOKS.rejected,
  blocked: STATUS_LOOKS.blocked,
  unblocked: { icon: 'lock-open-variant-outline', tone: 'success' },
  new_sign_in: { icon: 'cellphone-lock', tone: 'warning' },
  phone_changed: { icon: 'cellphone-lock', tone: 'warning' },
  free_wait_ending: { icon: 'timer-sand', tone: 'warning' },
  auto_cancel_soon: { icon: 'timer-alert-outline', tone: 'warning' },
  booking_cancelled: { icon: 'timer-off-outline', tone: 'brand' },
  parked_long: { icon: 'parking', tone: 'warning' },
  zone_warning: { icon: 'map-marker-alert-outline', tone: 'danger' },
  car_back: { icon: 'car-connected', tone: 'brand' },
  closed_by_staff: { icon: 'headset', tone: 'brand' },
  debt_open: { icon: 'credit-card-remove-outline', tone: 'danger' },
  bonus_credited: { icon: 'gift-outline', tone: 'success' },
  corrected: { icon: 'cash-refund', tone: 'success' },
  extra_charge: { icon: 'receipt-text-plus-outline', tone: 'warning' },
  dispute_answered: { icon: 'message-reply-text-outline', tone: 'brand' },
  radar_match: { icon: 'radar', tone: 'brand' },
}

const NoticeRow = ({ notice }: { notice: Notice }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const colours = useColours()
  const openNotice = useOpenNotice()
  // A newer server may know kinds that this build does not.
  const { icon, tone } = LOOKS[notice.kind] ?? { icon: 'bell-outline', tone: 'brand' }
  return (
    <Touchable onPress={() => openNotice(notice)}>
      <Card style={styles.card}>
        <View style={[styles.disc, { backgroundColor: colours[`${tone}Tint`] }]}><Icon name={icon} tone={tone} /></View>
        <View style={styles.texts}>
          <Text variant="strong">{notice.title}</Text>
          <Text variant="caption" tone="text">{notice.body}</Text>
          <Row spread wrap style={styles.foot}>
            <Text variant="caption">{format.dateTime(notice.createdAt)}</Text>
            {!notice.read && <Badge tone="brand" label={t('account.inbox.unread')} />}
          </Row>
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingBottom: 12 },
  disc: { padding: 9, borderRadius: RADIUS.round },
  texts: { flex: 1, gap: 2 },
  foot: { minHeight: 26 },
})

export default NoticeRow
