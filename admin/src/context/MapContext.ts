import type L from 'leaflet'
import { createContext, use } from 'react'

export const MapContext = createContext<L.Map | null>(null)

export const useMap = (): L.Map => {
  const map = use(MapContext)
  if (!map) {
    throw new Error('Only the children of a CityMap have a map')
  }
  return map
}
