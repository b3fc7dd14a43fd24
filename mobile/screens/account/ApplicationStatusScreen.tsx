import { SECOND_MS } from '@hvilina/rules'
import type { User } from '@hvilina/types/driver'
import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import StatusActions from '@/components/account/StatusActions'
import STATUS_LOOKS from '@/components/account/statusLooks'
import StepsToDriving from '@/components/account/StepsToDriving'
import EmptyState from '@/components/layout/EmptyState'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Banner from '@/components/ui/Banner'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'

const POLL_MS = 5 * SECOND_MS

const Status = ({ user }: { user: User }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { status, rejectReason, bonusBalance, notifications } = user
  const withoutPush = notifications.sms ? 'bySms' : 'here'
  const channel = useAdapters().push ? 'byPush' : withoutPush
  return (
    <>
      <View aria-live="polite" style={styles.verdict}>
        <EmptyState {...STATUS_LOOKS[status]} title={t(`account.status.${status}.title`)} text={t(`account.status.${status}.text`)} />
      </View>
      {status === 'pending' && <Banner icon="bell-outline" text={t(`account.status.answer.${channel}`)} />}
      {status === 'rejected' && rejectReason && <Banner tone="warning" title={t('account.status.reason')} text={rejectReason} />}
      {status === 'approved' && bonusBalance > 0 && (
        <Banner tone="success" icon="gift-outline" text={t('account.status.bonuses', { amount: format.money(bonusBalance) })} />
      )}
      {status !== 'blocked' && <StepsToDriving user={user} />}
    </>
  )
}

/** It asks the server by itself, so it works in a build with no push too. */
const ApplicationStatusScreen = (): ReactElement => {
  const t = useT()
  const me = useMe({ refetchInterval: useIsFocused() && POLL_MS })
  return (
    <Screen title={t('menu.application')} shows={[me]} footer={me.data && <StatusActions user={me.data} />}>
      <QueryView query={me}>{(user) => <Status user={user} />}</QueryView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1 },
})

export default ApplicationStatusScreen
