import type { Dispute, Rental } from '@hvilina/types'
import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import DisputeCard from '@/components/dispute/DisputeCard'
import DisputeForm from '@/components/dispute/DisputeForm'
import { isUnderDispute, type Subject, subjectsOf } from '@/components/dispute/subjects'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import useDisputes from '@/hooks/dispute/useDisputes'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useClosedRental from '@/hooks/ride/useClosedRental'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

interface DisputesProps {
  rental: Rental
  disputes: Dispute[]
  chargeId?: string
}

/** Opens on what was already said, or on the form if nothing was. */
const Disputes = ({ rental, disputes, chargeId }: DisputesProps): ReactElement => {
  const t = useT()
  const { goBack } = useAppNavigation()
  const [writingAgain, setWritingAgain] = useState(false)
  const subjects = subjectsOf(rental, useFormat())
  const undisputed = subjects.filter((subject) => !isUnderDispute(subject, disputes))
  const first = undisputed.find((subject) => subject.chargeId === chargeId) ?? undisputed[0]
  const hasWritten = disputes.some((dispute) => !chargeId || dispute.chargeId === chargeId)

  if (first && (writingAgain || !hasWritten)) {
    const close = (): void => setWritingAgain(false)
    return <DisputeForm rentalId={rental.id} subjects={undisputed} first={first} onSent={close} onBack={hasWritten ? close : undefined} />
  }

  const subjectOf = (dispute: Dispute): Subject => subjects.find((subject) => subject.chargeId === dispute.chargeId) ?? subjects[0]
  const footer = (
    <>
      {first && <Button kind="text" label={t('disputes.again')} onPress={() => setWritingAgain(true)} />}
      <Button label={t('common.done')} onPress={goBack} />
    </>
  )
  return (
    <Screen title={t('disputes.title')} footer={footer}>
      {disputes.map((dispute) => <DisputeCard key={dispute.id} dispute={dispute} subject={subjectOf(dispute)} />)}
    </Screen>
  )
}

const DisputeScreen = ({ route: { params } }: StaticScreenProps<{ rentalId: string, chargeId?: string }>): ReactElement => {
  const t = useT()
  const rental = useClosedRental(params.rentalId)
  const disputes = useDisputes(params.rentalId)
  return rental.data && disputes.data
    ? <Disputes key={params.rentalId} rental={rental.data} disputes={disputes.data} chargeId={params.chargeId} />
    : <Screen title={t('disputes.title')}><QueryView<object> query={rental.data ? disputes : rental}>{() => null}</QueryView></Screen>
}

export default DisputeScreen
