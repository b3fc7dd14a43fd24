import { noticeApi } from '@hvilina/types/driver'
import usePages from '@/hooks/usePages'

/** Counts no further than the inbox's first page. */
const useUnreadCount = (): number => usePages(noticeApi.inbox).data?.[0]?.items.filter(({ read }) => !read).length ?? 0

export default useUnreadCount
