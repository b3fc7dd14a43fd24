import { isTrip, LIMITS } from '@hvilina/rules'
import { type ProblemKind, rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Screen from '@/components/layout/Screen'
import HelpButton from '@/components/ride/HelpButton'
import ProblemFields from '@/components/ride/ProblemFields'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useNow from '@/hooks/useNow'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { isEarly, type RentalProps } from '@/models/ride/activeRental'
import { call } from '@/services/apiClient'
import * as RentalService from '@/services/RentalService'
import { serverNow } from '@/services/serverClock'
import { useKeptPhoto } from '@/stores/photoStore'
import { photoSlotOf, useDraft } from '@/stores/rentalDraftStore'
import * as toast from '@/utils/toast'

/** What sending the report will do to the rental and its price. */
const Consequence = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const stage = isTrip(rental.state) ? 'trip' : 'booking'
  return isEarly(rental, useNow())
    ? <Banner title={t(`ride.problem.early.${stage}`)} text={t('ride.problem.often', { limit: LIMITS.problemReviewCount })} />
    : <Banner text={t('ride.problem.late')} />
}

const ProblemScreen = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const offlineReason = useOfflineReason()
  const { popTo } = useAppNavigation()
  const { id, state } = rental
  const { problemKind, problemNote } = useDraft(id)
  const photo = useKeptPhoto(photoSlotOf(id, 'problem'))

  const report = useMutation({
    mutationFn: (kind: ProblemKind) => RentalService.settle(
      call(rentalApi.reportProblem, { params: { id }, body: { kind, note: problemNote.trim() || null, photoId: photo?.id } }),
      (current) => current === null || current.problem !== null,
    ),
    onSuccess: () => {
      // A booking is cancelled by its report, and its summary follows by itself.
      if (isTrip(state)) {
        popTo('Rental')
      }
      if (!isEarly(rental, serverNow())) {
        toast.success(t('ride.problem.sent'))
      }
    },
    onError: toast.failure,
  })

  const obstacle = (): string | null => {
    if (!problemKind) {
      return t('ride.problem.choose')
    }
    if (photo?.id === null) {
      return t('ride.photoUnsent')
    }
    return offlineReason
  }

  const send = (
    <Button
      label={t(isTrip(state) ? 'ride.problem.send' : 'ride.problem.sendAndCancel')}
      reason={obstacle()}
      busy={report.isPending}
      onPress={() => problemKind && report.mutate(problemKind)}
    />
  )
  return (
    <Screen title={t('ride.problem.title')} action={<HelpButton kind="plain" />} footer={send}>
      <Consequence rental={rental} />
      <ProblemFields rental={rental} />
    </Screen>
  )
}

export default ProblemScreen
