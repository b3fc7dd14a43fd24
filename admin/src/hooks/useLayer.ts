import { showLayer } from '@hvilina/webmap'
import type L from 'leaflet'
import { useEffect } from 'react'
import { useMap } from '@/context/MapContext'

/** Keeps a layer on the map for as long as the component shows. */
const useLayer = (layer: L.Layer | undefined): void => {
  const map = useMap()
  useEffect(() => layer && showLayer(map, layer), [map, layer])
}

export default useLayer
