import type { Car } from '@hvilina/types/driver'
import type { Translate } from '@/lang/i18n'
import type { CarMarker } from '@/ports'

export type PlacedCar = Pick<Car, 'id' | 'model' | 'plate' | 'class' | 'lat' | 'lng'>

export const carMarker = (t: Translate, car: PlacedCar, chosen: boolean): CarMarker => ({
  kind: 'car',
  id: car.id,
  lat: car.lat,
  lng: car.lng,
  class: car.class,
  chosen,
  label: t('map.carPin', { model: car.model, carClass: t(`car.classes.${car.class}`), plate: car.plate }),
})
