import { mapColours, type Scheme } from '@hvilina/theme'
import type { MapStyleElement } from 'react-native-maps'

/** A quiet map in the app's colours, on which nothing looks like a pin but the cars. */
const mapStyleOf = (scheme: Scheme): MapStyleElement[] => {
  const { land, water, green, street, avenue, label } = mapColours[scheme]
  const fills = { all: land, water, 'poi.park': green, road: street, 'road.highway': avenue }
  return [
    ...Object.entries(fills).map(([featureType, color]) => ({ featureType, elementType: 'geometry', stylers: [{ color }] })),
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ]
}

export default mapStyleOf
