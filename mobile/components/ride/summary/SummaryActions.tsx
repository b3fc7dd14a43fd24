import type { Rental } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import type { RatingForm } from '@/hooks/ride/useRatingForm'
import useKeyboardOpen from '@/hooks/useKeyboardOpen'
import useT from '@/hooks/useT'
import TextButtons from '../TextButtons'

/** A booking that was cancelled free has no receipt and nothing to dispute. Done first sends a comment that was typed. */
const SummaryActions = ({ rental: { id: rentalId, payment }, rating }: { rental: Rental, rating: RatingForm }): ReactElement => {
  const t = useT()
  const { navigate, goBack } = useAppNavigation()
  const typing = useKeyboardOpen()
  const unsent = rating.comment.trim() !== '' && !rating.saved
  return (
    <>
      {payment && !typing && (
        <TextButtons>
          <Button kind="text" label={t('ride.summary.receipt')} onPress={() => navigate('Receipt', { rentalId })} />
          <Button kind="text" label={t('ride.summary.dispute')} onPress={() => navigate('Dispute', { rentalId })} />
        </TextButtons>
      )}
      <Button label={t('common.done')} busy={unsent && rating.sending} onPress={unsent ? () => rating.send(goBack) : goBack} />
    </>
  )
}

export default SummaryActions
