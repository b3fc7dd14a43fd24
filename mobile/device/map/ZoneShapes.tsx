import { polygonsOf } from '@hvilina/rules'
import { palettes, type Scheme } from '@hvilina/theme'
import type { Zone } from '@hvilina/types/driver'
import { memo, type ReactElement } from 'react'
import { Polygon } from 'react-native-maps'
import { toLatLng } from './geometry'

/** `fill` is the hex alpha of the shading. */
const LOOKS = { start_finish: { tone: 'brand', fill: '12' }, no_parking: { tone: 'danger', fill: '33' } } as const

const ZoneShapes = ({ zones, scheme }: { zones: Zone[], scheme: Scheme }): ReactElement[] => zones.flatMap(({ id, kind, polygon }) => {
  if (kind === 'travel') {
    return []
  }
  const colour = palettes[scheme][LOOKS[kind].tone]
  return polygonsOf(polygon).map((rings, index) => {
    const [outline = [], ...holes] = rings.map((ring) => ring.map(([lng, lat]) => toLatLng({ lat, lng })))
    return (
      <Polygon
        key={`${id}:${index}`}
        coordinates={outline}
        holes={holes}
        strokeWidth={1.5}
        strokeColor={colour}
        fillColor={colour + LOOKS[kind].fill}
      />
    )
  })
})

export default memo(ZoneShapes)
