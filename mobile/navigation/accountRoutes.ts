import useLanguageSync from '@/hooks/account/useLanguageSync'
import usePush from '@/hooks/account/usePush'
import ApplicationStatusScreen from '@/screens/account/ApplicationStatusScreen'
import DeleteAccountScreen from '@/screens/account/DeleteAccountScreen'
import InboxScreen from '@/screens/account/InboxScreen'
import ProfileScreen from '@/screens/account/ProfileScreen'
import RegistrationScreen from '@/screens/account/RegistrationScreen'
import SessionsScreen from '@/screens/account/SessionsScreen'
import type { Routes } from './routes'

export interface AccountParams {
  Registration: undefined
  ApplicationStatus: undefined
  Profile: undefined
  Sessions: undefined
  DeleteAccount: undefined
  Inbox: undefined
}

const accountRoutes: Routes<AccountParams> = {
  screens: {
    Registration: RegistrationScreen,
    ApplicationStatus: ApplicationStatusScreen,
    Profile: ProfileScreen,
    Sessions: SessionsScreen,
    DeleteAccount: DeleteAccountScreen,
    Inbox: InboxScreen,
  },
  effects: [usePush, useLanguageSync],
}

export default accountRoutes
