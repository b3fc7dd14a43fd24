import type { ReactNode } from 'react'
import RoundButton from '@/components/ui/RoundButton'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { aimAt, ZOOM } from '@/stores/mapStore'
import { locate, usePosition, usePositionDenied } from '@/stores/positionStore'
import * as toast from '@/utils/toast'

const LocateButton = (): ReactNode => {
  const t = useT()
  const { position } = useAdapters()
  const known = usePosition()
  const denied = usePositionDenied()
  const showUser = async (): Promise<void> => aimAt([known ?? await locate(position)], ZOOM.district + 1)
  return !denied && <RoundButton icon="crosshairs-gps" label={t('map.locate')} onPress={() => showUser().catch(toast.failure)} />
}

export default LocateButton
