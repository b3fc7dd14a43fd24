import 'leaflet/dist/leaflet.css'
import { mapColours } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import { createMap } from '@hvilina/webmap'
import { Box, type BoxProps, type SxProps } from '@mui/material'
import L from 'leaflet'
import { type ReactNode, useCallback, useEffect, useState } from 'react'
import { Ground } from '@/components/map/layers'
import { colours, FLOATING_SHADOW } from '@/config/theme'
import { MapContext } from '@/context/MapContext'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/common'

/** A capital is about this wide, and fills the map at first. */
const CITY_M = 18_000

interface CityMapProps extends Pick<BoxProps, 'sx'> {
  /** Names the map for a screen reader. */
  label: string
  onPick?: (point: Point) => void
  /** Layers, and anything that floats above the map. */
  children?: ReactNode
}

/** The operator's base map, opened on the capital. It is as large as `sx` makes it. */
const CityMap = ({ label, onPick, sx, children }: CityMapProps): ReactNode => {
  const { centre } = useOffice().country
  const [map, setMap] = useState<L.Map | null>(null)

  const mount = useCallback((container: HTMLDivElement) => {
    const created = createMap(container, { centre, zoom: 0 }).fitBounds(L.latLng(centre).toBounds(CITY_M), { animate: false })
    L.control.zoom({ position: 'bottomleft', zoomInTitle: strings.ZOOM_IN, zoomOutTitle: strings.ZOOM_OUT }).addTo(created)
    setMap(created)
    return () => void created.remove()
  }, [centre])

  useEffect(() => {
    const pick = ({ latlng: { lat, lng } }: L.LeafletMouseEvent): void => onPick?.({ lat, lng })
    map?.on('click', pick)
    return () => void map?.off('click', pick)
  }, [map, onPick])

  return (
    <Box position="relative" minHeight={240} borderRadius={5} overflow="hidden" sx={sx}>
      <Box sx={look}><div ref={mount} role="group" aria-label={label} /></Box>
      {map && <MapContext value={map}><Ground />{children}</MapContext>}
    </Box>
  )
}

const look = {
  '.leaflet-container': { position: 'absolute', inset: 0, bgcolor: mapColours.light.land, outlineOffset: -2 },
  // MUI has every element inherit this, and the browser then works out the panes' styles again in each frame of a pan.
  '.leaflet-container *': { boxSizing: 'border-box' },
  '&& .leaflet-bar': { m: 1.75, border: 0, borderRadius: 3, overflow: 'hidden', boxShadow: FLOATING_SHADOW },
  '&& .leaflet-bar a': { width: 34, height: 34, font: 'inherit', fontSize: 20, lineHeight: '32px', borderColor: colours.line },
  '.leaflet-tooltip': { px: 1, py: 0.5, border: 0, borderRadius: 2, color: colours.text, fontWeight: 700, boxShadow: FLOATING_SHADOW },
} satisfies SxProps

export default CityMap
