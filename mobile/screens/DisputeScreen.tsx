import type { Dispute, Rental } from '@hvilina/types/driver'
import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import DisputeCard from '@/components/dispute/DisputeCard'
import DisputeForm from '@/components/dispute/DisputeForm'
import { isUnderDispute, type Subject, subjectsOf } from '@/components/dispute/subjects'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import type { ShownQuery } from '@/components/layout/StaleNotice'
import Button from '@/components/ui/Button'
import useDisputes from '@/hooks/dispute/useDisputes'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useClosedRental from '@/hooks/ride/useClosedRental'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

/** Opens on what was already said, or on the form if nothing was. */
const Disputes = ({ rental, disputes, queries }: { rental: Rental, disputes: Dispute[], queries: ShownQuery[] }): ReactElement => {
  const t = useT()
  const { goBack } = useAppNavigation()
  const [writingAgain, setWritingAgain] = useState(false)
  const subjects = subjectsOf(rental, useFormat())
  const [first, ...others] = subjects.filter((subject) => !isUnderDispute(subject, disputes))
  const hasWritten = disputes.length > 0

  if (first && (writingAgain || !hasWritten)) {
    const close = (): void => setWritingAgain(false)
    return <DisputeForm rentalId={rental.id} subjects={[first, ...others]} onSent={close} onBack={hasWritten ? close : undefined} />
  }

  const subjectOf = (dispute: Dispute): Subject => subjects.find((subject) => subject.chargeId === dispute.chargeId) ?? subjects[0]
  return (
    <Screen title={t('disputes.title')} shows={queries} footer={<Button label={t('common.done')} onPress={goBack} />}>
      {disputes.map((dispute) => <DisputeCard key={dispute.id} dispute={dispute} subject={subjectOf(dispute)} />)}
      {first && <Button kind="text" label={t('disputes.again')} onPress={() => setWritingAgain(true)} />}
    </Screen>
  )
}

const DisputeScreen = ({ route: { params: { rentalId } } }: StaticScreenProps<{ rentalId: string }>): ReactElement => {
  const t = useT()
  const rental = useClosedRental(rentalId)
  const disputes = useDisputes(rentalId)
  return rental.data && disputes.data
    ? <Disputes key={rentalId} rental={rental.data} disputes={disputes.data} queries={[rental, disputes]} />
    : <Screen title={t('disputes.title')}><QueryView<object> query={rental.data ? disputes : rental}>{() => null}</QueryView></Screen>
}

export default DisputeScreen
