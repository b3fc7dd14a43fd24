import { accountApi, type NotificationSettings, notificationSettingsSchema } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import SwitchRow from '@/components/form/SwitchRow'
import Banner from '@/components/ui/Banner'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import useBannersDenied from '@/hooks/account/useBannersDenied'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import * as toast from '@/utils/toast'

/** It moves at once, and moves back if the server does not take the change. */
const Setting = ({ name, stored }: { name: keyof NotificationSettings, stored: boolean }): ReactElement => {
  const t = useT()
  const change = useMutation({
    mutationFn: (on: boolean) => call(accountApi.setPreferences, { body: { notifications: { [name]: on } } }),
    onSuccess: () => refresh(accountApi.me),
    onError: toast.failure,
  })
  return (
    <SwitchRow
      title={t(`account.notifications.${name}.title`)}
      detail={t(`account.notifications.${name}.detail`)}
      value={change.isPending ? change.variables : stored}
      onChange={change.mutate}
    />
  )
}

const NotificationsCard = ({ settings }: { settings: NotificationSettings }): ReactElement => {
  const t = useT()
  const { push, openSettings } = useAdapters()
  const denied = useBannersDenied({ live: true })
  // Bonuses are never texted, so without push their switch would do nothing.
  const names = notificationSettingsSchema.keyof().options.filter((name) => push || name !== 'bonuses')
  return (
    <Card list title={t('menu.inbox')}>
      {denied && <Banner tone="warning" text={t('account.notifications.denied')} action={{ label: t('common.openSettings'), onPress: openSettings }} />}
      {names.map((name) => <Setting key={name} name={name} stored={settings[name]} />)}
      <Text variant="caption" style={styles.note}>{t(push ? 'account.notifications.always' : 'account.notifications.noPush')}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  note: { marginTop: 4, marginBottom: 12 },
})

export default NotificationsCard
