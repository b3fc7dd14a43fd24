import { showLayer } from '@hvilina/webmap'
import type L from 'leaflet'
import { useEffect } from 'react'

/** Keeps a layer on the map for as long as it is the one given. */
const useLayer = (map: L.Map, layer: L.Layer | null | undefined): void => {
  useEffect(() => (layer ? showLayer(map, layer) : undefined), [map, layer])
}

export default useLayer
