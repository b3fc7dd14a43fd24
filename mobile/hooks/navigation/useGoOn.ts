import { bookingObstacle } from '@hvilina/rules'
import { accountApi, type User } from '@hvilina/types/driver'
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'
import { useCallback } from 'react'
import { queryClient, queryOf } from '@/services/queries'

type Step = 'SignIn' | 'Registration' | 'ApplicationStatus' | 'Cards'

/** The screen on which a person removes their first obstacle to booking; null where no screen is needed. */
export const nextStepOf = (user: User | undefined): Step | null => {
  switch (bookingObstacle({ driver: user ?? null, hasActiveRental: false, carIsFree: true })) {
    case 'not_signed_in':
      return 'SignIn'
    case 'not_approved':
      return user?.status === 'guest' ? 'Registration' : 'ApplicationStatus'
    case 'no_card':
      return 'Cards'
    default:
      return null
  }
}

/**
 * Leaves a finished step for the next one, or for the map, where the chosen car's sheet is still open.
 * It judges by the cached user: call `rememberUser` or await `refresh(accountApi.me)` first.
 */
const useGoOn = (): () => void => {
  const navigation = useNavigation()
  const { name: here } = useRoute()
  return useCallback(() => {
    const step = nextStepOf(queryClient.getQueryData(queryOf(accountApi.me).queryKey))
    const above = step && step !== here ? [{ name: step }] : []
    navigation.dispatch(({ routes }) => {
      const map = routes.slice(0, 1).map(({ key, name, params }) => ({ key, name, params }))
      return CommonActions.reset({ index: above.length, routes: [...map, ...above] })
    })
  }, [navigation, here])
}

export default useGoOn
