import { metresToFinish, toZoneMap, zoneRefusal } from '@hvilina/rules'
import type { Point } from '@hvilina/types/driver'
import { type ReactNode, useMemo } from 'react'
import Chip from '@/components/ui/Chip'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import useZones from '@/hooks/useZones'

/** Whether a trip can end where the car is, or how far it is to where it can. */
const FinishChip = ({ car }: { car: Point }): ReactNode => {
  const t = useT()
  const format = useFormat()
  const { data } = useZones()
  const zones = useMemo(() => toZoneMap(data ?? []), [data])
  if (zones.start_finish.length === 0) {
    return null
  }
  const refusal = zoneRefusal(zones, car)
  if (!refusal) {
    return <Chip floating icon="check-circle" iconTone="success" label={t('ride.finish.here')} />
  }
  const distance = format.distance(Math.ceil(metresToFinish(zones, car)))
  return <Chip floating icon="alert-circle" iconTone="warning" label={t(`ride.finish.${refusal}`, { distance })} />
}

export default FinishChip
