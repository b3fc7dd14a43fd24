import type { ReactNode } from 'react'
import Chip from '@/components/ui/Chip'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useFormat from '@/hooks/useFormat'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { useSignedIn } from '@/stores/sessionStore'

/** A driver's bonuses, or a guest's way in. */
const AccountChip = (): ReactNode => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  const signedIn = useSignedIn()
  const { data: user } = useMe()
  if (!signedIn) {
    return <Chip floating icon="account-outline" iconTone="brand" label={t('signIn.title')} onPress={() => navigate('SignIn')} />
  }
  const balance = user && format.money(user.bonusBalance)
  return balance && (
    <Chip
      floating
      icon="gift-outline"
      iconTone="brand"
      label={balance}
      aria-label={t('map.bonuses', { balance })}
      onPress={() => navigate('Bonuses')}
    />
  )
}

export default AccountChip
