import type { Routes } from './routes'

export interface AccountParams {
  Registration: undefined
  ApplicationStatus: undefined
  Profile: undefined
  Inbox: undefined
}

const accountRoutes: Routes<AccountParams> = {
  screens: {},
  effects: [],
}

export default accountRoutes
