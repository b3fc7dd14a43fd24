import { type ReactElement, useState } from 'react'
import { consoleApi } from '../../console/consoleApi'
import CarControls from './CarControls'
import ClockCard from './ClockCard'
import { Card } from './controls'
import OperatorsCard from './OperatorsCard'
import Panel from './Panel'
import SignInCard from './SignInCard'
import { useReading } from './useConsole'

/** The controls on a page of their own, for a real phone or a bare backend. They reach any car. */
const ConsolePanel = (): ReactElement => {
  const [plate, setPlate] = useState('')
  const [chosenId, choose] = useState('')
  const cars = useReading(consoleApi.findCars, { query: { plate } }) ?? []
  const car = cars.find(({ id }) => id === chosenId) ?? cars[0]

  return (
    <Panel hint="Read sign-in codes, work any of the simulated cars and wind the clock. All people and cars here are made up.">
      <div>
        <Card title="Car">
          <input type="search" aria-label="Plate" placeholder="Find by plate" value={plate} onChange={({ target }) => setPlate(target.value)} />
          {car ? (
            <>
              <select aria-label="Car" value={car.id} onChange={({ target }) => choose(target.value)}>
                {cars.map((found) => <option key={found.id} value={found.id}>{found.plate} · {found.model}</option>)}
              </select>
              <CarControls id={car.id} />
            </>
          ) : <p>{plate ? 'No car has such a plate.' : 'A car that you rent shows here. Type a part of its plate to find any other.'}</p>}
        </Card>
        <ClockCard />
      </div>
      <div>
        <SignInCard />
        <OperatorsCard />
      </div>
    </Panel>
  )
}

export default ConsolePanel
