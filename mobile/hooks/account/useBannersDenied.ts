import { useQuery } from '@tanstack/react-query'
import useAdapters from '@/hooks/useAdapters'
import { useSignedIn } from '@/stores/sessionStore'

/**
 * Whether the system refuses to show the app's banners. It is asked once a user is signed in, and only in a build that has push.
 * With `live`, it is asked again whenever the app comes back, as it does from the settings.
 */
const useBannersDenied = ({ live = false }: { live?: boolean } = {}): boolean => {
  const { push, notifications } = useAdapters()
  const signedIn = useSignedIn()
  const { data: allowed } = useQuery({
    queryKey: ['banners allowed'],
    queryFn: notifications.requestPermission,
    enabled: signedIn && push !== undefined,
    staleTime: live ? 0 : Infinity,
  })
  return allowed === false
}

export default useBannersDenied
