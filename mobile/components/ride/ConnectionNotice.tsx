import type { ReactNode } from 'react'
import Banner from '@/components/ui/Banner'
import useCallSupport from '@/hooks/ride/useCallSupport'
import useCurrentRental from '@/hooks/useCurrentRental'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'

/** Says that the rental on screen is the last one heard of, and how to get help without the app. */
const ConnectionNotice = (): ReactNode => {
  const t = useT()
  const online = useOnline()
  const { isError } = useCurrentRental()
  const support = useCallSupport()
  const cause = online ? 'serverDown' : 'offline'
  return (isError || !online) && (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t(`ride.${cause}.title`)}
      text={t(`ride.${cause}.text`, { phone: support.phone })}
      action={support}
    />
  )
}

export default ConnectionNotice
