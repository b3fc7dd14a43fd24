import type { User } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useGoOn from '@/hooks/navigation/useGoOn'
import useCallSupport from '@/hooks/ride/useCallSupport'
import useT from '@/hooks/useT'

/** The way on from each status. */
const StatusActions = ({ user }: { user: User }): ReactElement => {
  const t = useT()
  const goOn = useGoOn()
  const support = useCallSupport()
  const { navigate } = useAppNavigation()
  const openForm = (): void => navigate('Registration')

  switch (user.status) {
    case 'guest':
      return <Button label={t('menu.register')} onPress={openForm} />
    case 'pending':
      return (
        <>
          <Button kind="text" label={t('account.status.correct')} onPress={openForm} />
          <Button label={t('account.status.toCars')} onPress={goOn} />
        </>
      )
    case 'approved':
      return <Button label={t(user.hasCard ? 'account.status.toCars' : 'account.status.linkCard')} onPress={goOn} />
    case 'rejected':
      return <Button label={t('account.status.applyAgain')} onPress={openForm} />
    case 'blocked':
      return <Button icon="phone-outline" label={support.label} onPress={support.onPress} />
  }
}

export default StatusActions
