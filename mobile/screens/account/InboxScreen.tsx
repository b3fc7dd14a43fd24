import { type Notice, noticeApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import NoticeRow from '@/components/account/NoticeRow'
import EmptyState from '@/components/layout/EmptyState'
import PagedList from '@/components/layout/PagedList'
import Screen from '@/components/layout/Screen'
import usePages from '@/hooks/usePages'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'

const InboxScreen = (): ReactElement => {
  const t = useT()
  const query = usePages(noticeApi.inbox)
  const latestUnreadId = query.data?.[0]?.items.find(({ read }) => !read)?.id
  const { mutate: markRead } = useMutation({
    mutationFn: (upTo: string) => call(noticeApi.markRead, { body: { upTo } }),
    onSuccess: () => refresh(noticeApi.inbox),
  })

  // On leaving, so that what is new keeps its mark while it is being read.
  useEffect(() => (latestUnreadId ? () => markRead(latestUnreadId) : undefined), [latestUnreadId, markRead])

  return (
    <Screen title={t('menu.inbox')} shows={[query]} scroll={false}>
      <PagedList<Notice>
        query={query}
        empty={<EmptyState icon="bell-outline" title={t('account.inbox.none')} text={t('account.inbox.noneText')} />}
        renderItem={(notice) => <NoticeRow notice={notice} />}
      />
    </Screen>
  )
}

export default InboxScreen
