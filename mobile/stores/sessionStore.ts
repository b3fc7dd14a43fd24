import { accountApi, type User } from '@hvilina/types/driver'
import { create } from 'zustand'
import { translate } from '@/lang/i18n'
import type { TokenStore } from '@/ports'
import { setSession } from '@/services/apiClient'
import { forgetPersonalQueries } from '@/services/offlineCache'
import { queryClient, queryOf } from '@/services/queries'
import * as toast from '@/utils/toast'

export const useSessionStore = create(() => ({ signedIn: false }))

export const useSignedIn = (): boolean => useSessionStore(({ signedIn }) => signedIn)

/** Shows every screen the user that a call has just answered with. */
export const rememberUser = (user: User): void => {
  queryClient.setQueryData(queryOf(accountApi.me).queryKey, user)
}

/** Forgets the session on this phone, with all that was its user's. */
export const endSession = async (tokenStore: TokenStore): Promise<void> => {
  setSession(null)
  useSessionStore.setState({ signedIn: false })
  await Promise.all([forgetPersonalQueries(), tokenStore.clear()])
}

const enter = (tokenStore: TokenStore, token: string): void => {
  const onRefused = (): void => {
    toast.info(translate('signIn.sessionEnded'))
    void endSession(tokenStore)
  }
  setSession({ token, onRefused })
  useSessionStore.setState({ signedIn: true })
}

export const beginSession = async (tokenStore: TokenStore, { token, user }: { token: string, user: User }): Promise<void> => {
  // Where the token can't be kept, the session still lasts until the app closes: the driver may have a car to lock.
  await tokenStore.write(token).catch(() => undefined)
  rememberUser(user)
  enter(tokenStore, token)
}

export const restoreSession = async (tokenStore: TokenStore): Promise<void> => {
  const token = await tokenStore.read()
  if (token) {
    enter(tokenStore, token)
  } else {
    await forgetPersonalQueries()
  }
}
