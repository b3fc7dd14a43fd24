import type { Point } from '@hvilina/types/driver'
import NetInfo from '@react-native-community/netinfo'
import { type ReactElement, useEffect } from 'react'
import { LANDMARKS } from '../../city/landmarks'
import { consoleApi, type Signal } from '../../console/consoleApi'
import useHandset from '../useHandset'
import { Action, Card, Choice } from './controls'
import { useConsole, useReading } from './useConsole'

const PERMISSION = { Allowed: true, Denied: false }
const SIGNALS: Record<string, Signal> = { Good: 'good', Slow: 'slow', Offline: 'none' }

/** `car` is where the rented car stands. */
const PhoneCard = ({ car }: { car: Point | null }): ReactElement => {
  const call = useConsole()
  const { locationAllowed, cameraAllowed, samplePhotos } = useHandset()
  const set = useHandset.setState
  const signal = useReading(consoleApi.network)?.signal ?? 'good'

  // A phone knows that it has no signal, and NetInfo asks the browser.
  useEffect(() => {
    Object.defineProperty(navigator, 'onLine', { value: signal !== 'none', configurable: true })
    void NetInfo.refresh()
  }, [signal])

  return (
    <Card title="Phone">
      <div className="actions">
        <Action primary label="Walk to the car" disabled={!car} run={() => set({ position: car })} />
        <Action label="Walk to the centre" run={() => set({ position: LANDMARKS.upperTown })} />
      </div>
      <Choice label="Signal" options={SIGNALS} value={signal} onChange={(next) => call(consoleApi.setNetwork, { body: { signal: next } })} />
      <Choice label="Location" options={PERMISSION} value={locationAllowed} onChange={(value) => set({ locationAllowed: value })} />
      <Choice label="Camera" options={PERMISSION} value={cameraAllowed} onChange={(value) => set({ cameraAllowed: value })} />
      <Choice
        label="Photos"
        options={{ Samples: true, 'Webcam and files': false }}
        value={samplePhotos}
        onChange={(value) => set({ samplePhotos: value })}
      />
    </Card>
  )
}

export default PhoneCard
