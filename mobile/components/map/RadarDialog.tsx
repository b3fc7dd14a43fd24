import { LIMITS } from '@hvilina/rules'
import { CAR_CLASSES, type Radar, radarApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import ChoiceRow from '@/components/form/ChoiceRow'
import Banner from '@/components/ui/Banner'
import Dialog from '@/components/ui/Dialog'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import { useFilters } from '@/stores/filterStore'
import { locate, usePosition } from '@/stores/positionStore'
import { messageOf } from '@/utils/failure'

/** Starts a radar where the user stands, or stops the running one. */
const RadarDialog = ({ radar, onClose }: { radar: Radar | null, onClose: () => void }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { position } = useAdapters()
  const known = usePosition()
  const [carClass, setCarClass] = useState(useFilters().classes[0] ?? 'economy')

  const start = async (): Promise<unknown> => call(radarApi.start, { body: { ...(known ?? await locate(position)), class: carClass } })
  const change = useMutation({
    mutationFn: radar ? () => call(radarApi.stop) : start,
    onSuccess: () => {
      onClose()
      void refresh(radarApi.read)
    },
  })

  const distance = format.distance(LIMITS.radarM)
  const text = radar
    ? t('map.radar.running', { carClass: t(`car.classes.${radar.class}`), distance, time: format.time(radar.expiresAt) })
    : t('map.radar.offer', { distance, time: format.duration(LIMITS.radarMin) })
  return (
    <Dialog
      title={t('map.radar.title')}
      text={text}
      confirmLabel={t(radar ? 'map.radar.stop' : 'map.radar.start')}
      cancelLabel={t('common.close')}
      busy={change.isPending}
      onConfirm={change.mutate}
      onCancel={onClose}
    >
      {!radar && (
        <View role="radiogroup">
          {CAR_CLASSES.map((one) => (
            <ChoiceRow key={one} role="radio" title={t(`car.classes.${one}`)} checked={one === carClass} onPress={() => setCarClass(one)} />
          ))}
        </View>
      )}
      {change.error && <Banner tone="danger" text={messageOf(change.error)} />}
    </Dialog>
  )
}

export default RadarDialog
