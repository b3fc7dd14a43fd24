import { LIMITS } from '@hvilina/rules'
import type { Point } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { type CarChange, consoleApi } from '../../console/consoleApi'
import { Action, Choice } from './controls'
import DriveButtons from './DriveButtons'
import format from './format'
import { useConsole, useReading } from './useConsole'

const MANNERS: Record<string, CarChange> = {
  'At once': { reply: 'ok', delayMs: 0 },
  Slow: { reply: 'ok', delayMs: 8000 },
  Refusing: { reply: 'refuse', delayMs: 0 },
  Silent: { reply: 'silent', delayMs: 0 },
  Lost: { reply: 'lost', delayMs: 0 },
}

const CarControls = ({ id, fixPin }: { id: string, fixPin?: Point | null }): ReactElement => {
  const call = useConsole()
  const status = useReading(consoleApi.car, { params: { id } })
  if (!status) {
    return <p>Reaching the car…</p>
  }
  const change = (body: CarChange): Promise<unknown> => call(consoleApi.changeCar, { params: { id }, body })
  const manner = Object.values(MANNERS).find(({ reply, delayMs }) => reply === status.reply && delayMs === status.delayMs)

  return (
    <>
      <dl>
        <div><dt>state</dt><dd>{status.arrivesAt ? 'Moving' : 'Standing'}</dd></div>
        <div><dt>lock</dt><dd>{status.locked ? 'Locked' : 'Unlocked'}</dd></div>
        <div><dt>odometer</dt><dd>{format.number(Math.round(status.odometerKm))} km</dd></div>
      </dl>
      <DriveButtons id={id} status={status} fixPin={fixPin} />
      <Choice label="Doors" options={{ Closed: true, Open: false }} value={status.doorsClosed} onChange={(doorsClosed) => change({ doorsClosed })} />
      <Choice label="Ignition" options={{ Off: true, On: false }} value={status.ignitionOff} onChange={(ignitionOff) => change({ ignitionOff })} />
      <Choice label="Replies" options={MANNERS} value={manner} onChange={change} />
      <div className="row">
        <span>Fuel {Math.round(status.fuelPct)}%</span>
        <Action label="Run low" run={() => change({ fuelPct: (LIMITS.refuelBelowPct + LIMITS.lowFuelPct) / 2 })} />
        <Action label="Refuel" run={() => change({ fuelPct: 100 })} />
      </div>
    </>
  )
}

export default CarControls
