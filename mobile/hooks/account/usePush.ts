import { accountApi, noticeApi, rentalApi } from '@hvilina/types/driver'
import { useEffect } from 'react'
import useAdapters from '@/hooks/useAdapters'
import { refresh } from '@/services/queries'
import { useSignedIn } from '@/stores/sessionStore'
import * as toast from '@/utils/toast'
import useBannersDenied from './useBannersDenied'
import useOpenNotice from './useOpenNotice'

/** Shows the signed-in user's pushed notices as the system's banners, or as toasts where those are refused. */
const usePush = (): void => {
  const { push: service, notifications } = useAdapters()
  const push = useSignedIn() ? service : undefined
  const bannersDenied = useBannersDenied()
  const openNotice = useOpenNotice()

  useEffect(() => push?.onMessage((notice) => {
    const showToast = (): void => toast.info(`${notice.title}. ${notice.body}`)
    void refresh(accountApi.me, noticeApi.inbox, rentalApi.current)
    if (bannersDenied) {
      showToast()
    } else {
      notifications.show(notice).catch(showToast)
    }
  }), [push, notifications, bannersDenied])

  useEffect(() => {
    push?.register().catch(toast.failure)
    return () => void push?.unregister().catch(toast.failure)
  }, [push])

  useEffect(() => push && notifications.onOpen(openNotice), [push, notifications, openNotice])
}

export default usePush
