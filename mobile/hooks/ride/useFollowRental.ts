import { accountApi, fleetApi, passApi, rentalApi } from '@hvilina/types/driver'
import { CommonActions, type NavigationAction, type NavigationState, useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import useCurrentRental from '@/hooks/useCurrentRental'
import { refresh } from '@/services/queries'
import { forgetDraft } from '@/stores/rentalDraftStore'
import { useSessionStore, useSignedIn } from '@/stores/sessionStore'

interface Stop {
  name: keyof ReactNavigation.RootParamList
  params?: object
}

/** The screens that close when a rental moves on to its next stage. */
const OF_A_STAGE = ['Rental', 'Inspection', 'Problem', 'Refuel', 'Menu']

/** Puts these screens straight above the map. Whatever else is open stays on top, with what was typed into it. */
const standOn = (...stops: Stop[]) => ({ routes: open }: NavigationState): NavigationAction => {
  const keyOf = (name: string): string | undefined => open.find((route) => route.name === name)?.key
  const others = open.slice(1).filter(({ name }) => !OF_A_STAGE.includes(name)).map(({ key, name, params }) => ({ key, name, params }))
  const base = [{ name: 'Map' } as Stop, ...stops].map((stop) => (stop.params ? stop : { ...stop, key: keyOf(stop.name) }))
  return CommonActions.reset({ index: base.length + others.length - 1, routes: [...base, ...others] })
}

/**
 * The server's state decides which screen a driver sees, whoever changed it: a running rental stands in place of the map,
 * and one that closes leaves its summary.
 */
const useFollowRental = (): void => {
  const navigation = useNavigation()
  const signedIn = useSignedIn()
  const { data: rental } = useCurrentRental()
  const rentalId = signedIn ? rental?.id : undefined
  const inspecting = rental?.state === 'inspecting'
  const followed = useRef(rentalId)

  useEffect(() => {
    const closedId = followed.current
    followed.current = rentalId
    if (signedIn && closedId && closedId !== rentalId) {
      navigation.dispatch(standOn({ name: 'Summary', params: { rentalId: closedId } }))
      forgetDraft(closedId)
      void refresh(accountApi.me, passApi.list, fleetApi.cars, rentalApi.history)
    }
  }, [navigation, signedIn, rentalId])

  useEffect(() => {
    if (!rentalId) {
      return undefined
    }
    const show = (): void => navigation.dispatch(inspecting ? standOn({ name: 'Rental' }, { name: 'Inspection' }) : standOn({ name: 'Rental' }))
    show()
    return navigation.addListener('state', ({ data: { state } }) => {
      if (useSessionStore.getState().signedIn && state.routes.every(({ name }) => name !== 'Rental')) {
        show()
      }
    })
  }, [navigation, rentalId, inspecting])
}

export default useFollowRental
