import type { ReactElement } from 'react'
import { consoleApi } from '../../console/consoleApi'
import { Action, Card, Choice } from './controls'
import format from './format'
import { useConsole, useReading } from './useConsole'

const SKIPS = { 'Skip 10 minutes': 600, 'An hour': 3600, 'A day': 86_400 }

const ClockCard = (): ReactElement => {
  const call = useConsole()
  const clock = useReading(consoleApi.clock)

  return (
    <Card title="Clock" aside={clock && <span>{format.dateTime(clock.now)}</span>}>
      <div className="actions">
        {Object.entries(SKIPS).map(([label, advanceSeconds]) =>
          <Action key={label} label={label} run={() => call(consoleApi.setClock, { body: { advanceSeconds } })} />)}
      </div>
      <Choice
        label="Time"
        options={{ Runs: false, Stands: true }}
        value={clock?.frozen}
        onChange={(frozen) => call(consoleApi.setClock, { body: { frozen } })}
      />
    </Card>
  )
}

export default ClockCard
