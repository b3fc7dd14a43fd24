import { formatPhone } from '@hvilina/format'
import type { User } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import LanguageChoice from '@/components/form/LanguageChoice'
import Screen from '@/components/layout/Screen'
import Pitch from '@/components/signIn/Pitch'
import Badge from '@/components/ui/Badge'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import useUnreadCount from '@/hooks/account/useUnreadCount'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import { nextStepOf } from '@/hooks/navigation/useGoOn'
import useFormat from '@/hooks/useFormat'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { useSignedIn } from '@/stores/sessionStore'

const AccountRows = ({ user }: { user: User | undefined }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  const unread = useUnreadCount()
  const step = nextStepOf(user)
  return (
    <>
      <Card list>
        <ListRow
          leading={<Icon name="account-circle" size={52} tone="brand" />}
          title={t('menu.profile')}
          detail={user && [user.fullName, formatPhone(user.phone)].filter(Boolean).join('\n')}
          onPress={() => navigate('Profile')}
        />
        {step === 'Registration' && (
          <ListRow icon="card-account-details-outline" title={t('menu.register')} detail={t('menu.registerText')} onPress={() => navigate(step)} />
        )}
        {step === 'ApplicationStatus' && (
          <ListRow icon="card-account-details-outline" title={t('menu.application')} onPress={() => navigate(step)} />
        )}
      </Card>
      <Card list>
        <ListRow icon="history" title={t('menu.history')} onPress={() => navigate('History')} />
        <ListRow icon="credit-card-outline" title={t('menu.cards')} onPress={() => navigate('Cards')} />
        <ListRow
          icon="gift-outline"
          title={t('menu.bonuses')}
          value={user && format.money(user.bonusBalance)}
          onPress={() => navigate('Bonuses')}
        />
        <ListRow
          icon="bell-outline"
          title={t('menu.inbox')}
          trailing={unread > 0 ? <Badge tone="brand" label={t('menu.unread', { count: unread })} /> : undefined}
          onPress={() => navigate('Inbox')}
        />
      </Card>
    </>
  )
}

const MenuScreen = (): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const signedIn = useSignedIn()
  const me = useMe()
  return (
    <Screen title={t('menu.title')} shows={[me]}>
      {signedIn ? <AccountRows user={me.data} /> : <Pitch><Button label={t('signIn.title')} onPress={() => navigate('SignIn')} /></Pitch>}
      <Card list>
        <ListRow icon="tag-outline" title={t('menu.tariffs')} onPress={() => navigate('Tariffs')} />
        <ListRow icon="headset" title={t('menu.help')} onPress={() => navigate('Help')} />
      </Card>
      {!signedIn && <LanguageChoice />}
    </Screen>
  )
}

export default MenuScreen
