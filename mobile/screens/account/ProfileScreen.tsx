import type { ReactElement } from 'react'
import DetailsCard from '@/components/account/DetailsCard'
import NotificationsCard from '@/components/account/NotificationsCard'
import SignOutRow from '@/components/account/SignOutRow'
import LanguageChoice from '@/components/form/LanguageChoice'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'

const ProfileScreen = (): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const me = useMe()
  return (
    <Screen title={t('menu.profile')} shows={[me]}>
      <QueryView query={me}>
        {(user) => (
          <>
            <DetailsCard user={user} />
            <NotificationsCard settings={user.notifications} />
          </>
        )}
      </QueryView>
      <LanguageChoice />
      <Card list>
        <ListRow icon="cellphone-lock" title={t('account.sessions.title')} onPress={() => navigate('Sessions')} />
        <SignOutRow />
        <ListRow danger icon="trash-can-outline" title={t('account.deletion.title')} onPress={() => navigate('DeleteAccount')} />
      </Card>
    </Screen>
  )
}

export default ProfileScreen
