import { metresBetween, SECOND_MS } from '@hvilina/rules'
import type { Point } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import type { ApiClient } from '../../apiClient'
import { LANDMARKS } from '../../city/landmarks'
import { type CarStatus, consoleApi } from '../../console/consoleApi'
import { Action } from './controls'
import { useConsole } from './useConsole'

const HOPS = 8
const HOP_MS = 600

/** Sets the car off and winds the clock on as it goes, so that any drive takes a few seconds. */
const driveFast = async (call: ApiClient, id: string, body: Point): Promise<void> => {
  const { arrivesAt } = await call(consoleApi.drive, { params: { id }, body })
  for (let hopsLeft = HOPS; hopsLeft > 0 && arrivesAt; hopsLeft -= 1) {
    await new Promise((resolve) => setTimeout(resolve, HOP_MS))
    const leftMs = Math.max(0, Date.parse(arrivesAt) - Date.parse((await call(consoleApi.clock)).now))
    await call(consoleApi.setClock, { body: { advanceSeconds: Math.ceil(leftMs / hopsLeft / SECOND_MS) } })
  }
}

const acrossTown = (car: Point): Point => [LANDMARKS.station, LANDMARKS.library, LANDMARKS.arena]
  .reduce((farthest, place) => (metresBetween(car, place) > metresBetween(car, farthest) ? place : farthest))

interface DriveButtonsProps {
  id: string
  status: CarStatus
  fixPin?: Point | null
}

const DriveButtons = ({ id, status, fixPin }: DriveButtonsProps): ReactElement => {
  const call = useConsole()
  const moving = status.arrivesAt !== null
  const destinations = {
    ...(fixPin && { 'The Fix pin': fixPin }),
    'Across town': acrossTown(status),
    'The airport': LANDMARKS.airport,
    'No parking': LANDMARKS.botanicalGarden,
    'Out of the zone': LANDMARKS.barysaw,
    'Out of the country': LANDMARKS.lithuania,
  }

  return (
    <div className="actions" role="group" aria-label="Drive to">
      <span>Drive to… <small>the clock winds on as the car goes</small></span>
      {Object.entries(destinations).map(([label, point], index) =>
        <Action key={label} label={label} primary={index === 0} disabled={moving} run={() => driveFast(call, id, point)} />)}
    </div>
  )
}

export default DriveButtons
