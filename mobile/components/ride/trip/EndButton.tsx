import { startedMinutes } from '@hvilina/rules'
import { type ReactElement, useState } from 'react'
import Dialog from '@/components/ui/Dialog'
import type { CarCommands } from '@/hooks/ride/useCarCommands'
import useFormat from '@/hooks/useFormat'
import useNow from '@/hooks/useNow'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { costOfEnding, type EndWarning, endWarningOf } from '@/models/ride/ending'
import { serverNow } from '@/services/serverClock'
import CommandButton from '../CommandButton'

/** Its price stays that of this second for as long as the driver thinks it over. */
const EndDialog = ({ rental, ...answers }: RentalProps & { onConfirm: () => void, onCancel: () => void }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const now = useNow()
  const warning = endWarningOf(rental, now)
  const cost = format.money(costOfEnding(rental, now))
  const textOf = (about: EndWarning): string => (about.kind === 'offPin'
    ? t('ride.end.offPin', { distance: format.distance(about.metres), cost })
    : t('ride.end.dayLeft', { left: format.duration(startedMinutes(about.leftMs)), cost }))
  return (
    <Dialog
      title={t('ride.end.title')}
      text={warning ? textOf(warning) : undefined}
      confirmLabel={t('ride.end.confirm')}
      cancelLabel={t('ride.end.keep')}
      {...answers}
    />
  )
}

/** One tap ends the trip, unless ending here costs more than the meter shows or gives up paid time. */
const EndButton = ({ rental, commands }: RentalProps & { commands: CarCommands }): ReactElement => {
  const t = useT()
  const [asking, setAsking] = useState(false)

  const end = (): void => {
    setAsking(false)
    commands.send('end')
  }

  return (
    <>
      <CommandButton
        intent="end"
        commands={commands}
        label={t(rental.problem?.outcome === 'free' ? 'ride.commands.endFree' : 'ride.commands.end')}
        onPress={() => (endWarningOf(rental, serverNow()) ? setAsking(true) : end())}
      />
      {asking && <EndDialog rental={rental} onConfirm={end} onCancel={() => setAsking(false)} />}
    </>
  )
}

export default EndButton
