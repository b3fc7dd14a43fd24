import type { User } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import useT from '@/hooks/useT'
import STATUS_LOOKS from './statusLooks'

const DONE = { icon: 'check-circle', tone: 'success' } as const
const AHEAD = { icon: 'circle-outline', tone: 'outline' } as const

/** What stands between a new phone number and a first booking, and how far the user has come. */
const StepsToDriving = ({ user: { status, hasCard } }: { user: User }): ReactElement => {
  const t = useT()
  const steps = [
    { ...DONE, title: t('account.steps.phone'), detail: t('account.steps.confirmed') },
    { ...(status === 'approved' ? DONE : STATUS_LOOKS[status]), title: t('account.steps.documents'), detail: t(`account.status.${status}.name`) },
    { ...(hasCard ? DONE : AHEAD), title: t('account.steps.card'), detail: t(hasCard ? 'account.steps.linked' : 'account.steps.noDeposit') },
  ]
  return (
    <Card list>
      {steps.map(({ icon, tone, ...step }) => <ListRow key={step.title} {...step} leading={<Icon name={icon} tone={tone} size={26} />} />)}
    </Card>
  )
}

export default StepsToDriving
