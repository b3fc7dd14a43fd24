import type { ReactElement } from 'react'
import Screen from '@/components/layout/Screen'
import CancelButton from '@/components/ride/booking/CancelButton'
import CommandButton from '@/components/ride/CommandButton'
import ConnectionNotice from '@/components/ride/ConnectionNotice'
import HelpButton from '@/components/ride/HelpButton'
import KnownDamage from '@/components/ride/inspection/KnownDamage'
import NewDamage from '@/components/ride/inspection/NewDamage'
import ReadyCard from '@/components/ride/inspection/ReadyCard'
import SendInspectionButton from '@/components/ride/inspection/SendInspectionButton'
import SidePhotos from '@/components/ride/inspection/SidePhotos'
import WaitingNote from '@/components/ride/inspection/WaitingNote'
import ProblemButton from '@/components/ride/ProblemButton'
import SetbackNotice from '@/components/ride/SetbackNotice'
import TextButtons from '@/components/ride/TextButtons'
import Banner from '@/components/ui/Banner'
import Text from '@/components/ui/Text'
import useCarCommands from '@/hooks/ride/useCarCommands'
import useKeyboardOpen from '@/hooks/useKeyboardOpen'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'

const Checklist = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  return (
    <>
      <Text tone="muted">{t('ride.inspection.intro')} <WaitingNote rental={rental} /></Text>
      <SidePhotos rentalId={rental.id} />
      <KnownDamage rentalId={rental.id} />
      <NewDamage rentalId={rental.id} />
    </>
  )
}

const InspectionScreen = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const online = useOnline()
  const commands = useCarCommands(rental)
  const typing = useKeyboardOpen()
  const { id, inspected } = rental
  const reason = inspected && !online ? t('common.needsConnection') : null
  const footer = (
    <>
      {!inspected && <SendInspectionButton rentalId={id} />}
      {!typing && <CommandButton intent="unlock" commands={commands} icon="lock-open-variant-outline" disabled={!inspected} reason={reason} />}
    </>
  )
  // The key opens the second step at its top, however far the checklist was scrolled.
  return (
    <Screen key={String(inspected)} title={t('ride.inspection.title')} action={<HelpButton kind="plain" />} footer={footer}>
      {online && <ConnectionNotice />}
      <SetbackNotice commands={commands} />
      {inspected && !commands.setback && <Banner tone="success" title={t('ride.inspection.sent')} text={t('ride.inspection.sentText')} />}
      {inspected ? <ReadyCard rental={rental} /> : <Checklist rental={rental} />}
      <TextButtons>
        <CancelButton rental={rental} />
        <ProblemButton />
      </TextButtons>
    </Screen>
  )
}

export default InspectionScreen
