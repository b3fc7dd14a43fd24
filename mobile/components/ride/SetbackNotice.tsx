import type { ReactNode } from 'react'
import Banner from '@/components/ui/Banner'
import useAnnouncement from '@/hooks/ride/useAnnouncement'
import useCallSupport from '@/hooks/ride/useCallSupport'
import type { CarCommands } from '@/hooks/ride/useCarCommands'
import useT from '@/hooks/useT'

interface SetbackNoticeProps {
  commands: CarCommands
  /** Whether the trip has started, and so goes on being billed. */
  metered?: boolean
}

/** Why the last command did not work, what that means for the bill, and what to do next. */
const SetbackNotice = ({ commands: { setback, needsSupport }, metered }: SetbackNoticeProps): ReactNode => {
  const t = useT()
  const support = useCallSupport()
  const title = setback && ('message' in setback ? setback.message : t(`ride.commands.${setback.cause}`))
  const text = [
    t(metered ? 'ride.commands.meterRuns' : 'ride.commands.notStarted'),
    ...(needsSupport ? [t('ride.commands.askSupport', { phone: support.phone })] : []),
  ].join(' ')
  useAnnouncement(title && `${title} ${text}`)
  return title !== null && <Banner tone="danger" title={title} text={text} action={needsSupport ? support : undefined} />
}

export default SetbackNotice
