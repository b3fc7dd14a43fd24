import { isWithin, LIMITS, metresBetween, SECOND_MS } from '@hvilina/rules'
import { type Point, rentalApi } from '@hvilina/types/driver'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { call } from '@/services/apiClient'
import * as RentalService from '@/services/RentalService'
import { locate, usePosition, usePositionDenied } from '@/stores/positionStore'
import * as toast from '@/utils/toast'

/** A watch of the position can fall silent, so a driver who seems far is also located afresh. */
const RECHECK_MS = 15 * SECOND_MS

/** "I'm at the car", which works only within reach of it. */
const ArrivalButton = ({ rental: { id, live } }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const offlineReason = useOfflineReason()
  const { position, openSettings } = useAdapters()
  const here = usePosition()
  const denied = usePositionDenied()
  const near = here !== null && isWithin(LIMITS.arrivalM, here, live)
  const fix = useQuery({
    queryKey: ['position'],
    queryFn: () => locate(position),
    enabled: !near && !denied,
    refetchInterval: here ? RECHECK_MS : false,
    // Closing Android's "turn on location" dialog brings the app back, and asking then would open the dialog again without end.
    refetchOnWindowFocus: false,
  })
  const lost = !here && !denied && !fix.isFetching
  const arrival = useMutation({
    mutationFn: (body: Point) =>
      RentalService.settle(call(rentalApi.arrive, { params: { id }, body }), (current) => current?.state === 'inspecting'),
    onError: toast.failure,
  })

  const obstacle = (): string | null => {
    if (denied) {
      return t('ride.booking.locationOff')
    }
    if (!here) {
      return t(lost ? 'ride.booking.notLocated' : 'ride.booking.locating')
    }
    if (!near) {
      return t('ride.booking.tooFar', { distance: format.distance(metresBetween(here, live)), limit: format.distance(LIMITS.arrivalM) })
    }
    return offlineReason
  }

  return (
    <>
      <Button label={t('ride.booking.arrive')} reason={obstacle()} busy={arrival.isPending} onPress={() => here && arrival.mutate(here)} />
      {denied && <Button kind="text" label={t('common.openSettings')} onPress={openSettings} />}
      {lost && <Button kind="text" label={t('common.retry')} onPress={fix.refetch} />}
    </>
  )
}

export default ArrivalButton
