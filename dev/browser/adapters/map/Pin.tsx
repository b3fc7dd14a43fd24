import { PIN, type Scheme } from '@hvilina/theme'
import { carIcon, clusterIcon } from '@hvilina/webmap'
import L from 'leaflet'
import { memo } from 'react'
import type { MapMarker } from '@/ports'
import useLayer from './useLayer'

type PinProps = MapMarker & {
  map: L.Map
  scheme: Scheme
  /** Without it the pin is only a picture. */
  onPress?: (marker: MapMarker) => void
}

const Pin = ({ map, scheme, onPress, ...marker }: PinProps): null => {
  const chosen = marker.kind === 'car' && marker.chosen
  const icon = marker.kind === 'car' ? carIcon(marker.class, chosen ? PIN.chosenSize : PIN.size) : clusterIcon(marker.count, scheme)
  const pressable = Boolean(onPress)
  const zIndexOffset = chosen ? 1000 : 0
  const layer = L.marker(marker, { icon, zIndexOffset, interactive: pressable, keyboard: pressable, autoPanOnFocus: false })
  layer.on({
    add: () => Object.assign(layer.getElement() ?? {}, { role: pressable ? 'button' : 'img', ariaLabel: marker.label }),
    click: () => onPress?.(marker),
    keypress: ({ originalEvent }) => originalEvent.key === 'Enter' && onPress?.(marker),
  })
  useLayer(map, layer)
  return null
}

export default memo(Pin)
