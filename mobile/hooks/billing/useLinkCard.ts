import { cardName } from '@hvilina/format'
import { cardApi, type Card, type NewCard } from '@hvilina/types/driver'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import useAppNavigation, { type RouteParams } from '@/hooks/navigation/useAppNavigation'
import useGoOn from '@/hooks/navigation/useGoOn'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import * as PaymentService from '@/services/PaymentService'
import * as toast from '@/utils/toast'

/** Links a card, and then leads on to the car that waits on the map, or else back. */
const useLinkCard = (): UseMutationResult<Card, Error, NewCard> => {
  const t = useT()
  const navigation = useAppNavigation()
  const goOn = useGoOn()
  return useMutation({
    mutationFn: (body) => call(cardApi.link, { body }),
    onSuccess: async (card) => {
      await PaymentService.refreshPayments()
      toast.success(t('billing.cards.added', { card: cardName(card) }))
      const onMap = navigation.getState().routes[0]?.params as RouteParams['Map']
      const leave = onMap?.carId ? goOn : navigation.goBack
      if (navigation.isFocused()) {
        leave()
      }
    },
  })
}

export default useLinkCard
