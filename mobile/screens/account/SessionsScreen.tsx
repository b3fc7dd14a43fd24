import { type Session, sessionApi } from '@hvilina/types/driver'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { queryOf, refresh } from '@/services/queries'
import * as toast from '@/utils/toast'

const SessionsCard = ({ title, sessions }: { title: string, sessions: Session[] }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <Card list title={title}>
      {sessions.map(({ id, deviceName, createdAt }) => (
        <ListRow
          key={id}
          icon="cellphone"
          title={deviceName || t('account.sessions.unnamed')}
          detail={t('account.sessions.since', { time: format.dateTime(createdAt) })}
        />
      ))}
    </Card>
  )
}

const SessionsScreen = (): ReactElement => {
  const t = useT()
  const query = useQuery(queryOf(sessionApi.list))
  const others = query.data?.filter(({ current }) => !current) ?? []
  const endOthers = useMutation({
    mutationFn: () => call(sessionApi.endOthers),
    onSuccess: () => toast.success(t('account.sessions.ended')),
    onError: toast.failure,
    onSettled: () => refresh(sessionApi.list),
  })

  const reason = useOfflineReason()
  const button = <Button kind="danger" label={t('account.sessions.endOthers')} reason={reason} busy={endOthers.isPending} onPress={endOthers.mutate} />
  return (
    <Screen title={t('account.sessions.title')} shows={[query]} footer={others.length > 0 && button}>
      <QueryView query={query}>
        {(sessions) => (
          <>
            <Text tone="muted">{t(others.length > 0 ? 'account.sessions.intro' : 'account.sessions.alone')}</Text>
            <SessionsCard title={t('account.sessions.current')} sessions={sessions.filter(({ current }) => current)} />
            {others.length > 0 && <SessionsCard title={t('account.sessions.others')} sessions={others} />}
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default SessionsScreen
