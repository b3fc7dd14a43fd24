import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Row from '@/components/ui/Row'
import type { CarCommands } from '@/hooks/ride/useCarCommands'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import CommandButton from '../CommandButton'

const NARROWEST = 120

const CarControls = ({ rental, commands }: RentalProps & { commands: CarCommands }): ReactElement => {
  const t = useT()
  // With large type the two stand one above the other.
  const flexBasis = NARROWEST * useWindowDimensions().fontScale
  const shared = { commands, kind: 'secondary' as const, style: [styles.control, { flexBasis }] }
  const { locked } = rental.live
  const parked = rental.state === 'parked'
  return (
    <Row wrap gap={10}>
      <CommandButton {...shared} intent={locked ? 'unlock' : 'lock'} icon={locked ? 'lock-open-variant-outline' : 'lock-outline'} />
      <CommandButton {...shared} intent="pause" icon="pause" label={t(`ride.commands.${parked ? 'paused' : 'pause'}`)} disabled={parked} />
    </Row>
  )
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
})

export default CarControls
