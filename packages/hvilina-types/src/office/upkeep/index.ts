export * from './baseMap'
export * from './carImport'
export * from './cars'
export * from './damage'
export * from './gbfs'
export * from './today'
export * from './zones'

export const UPKEEP_ERRORS = {
  plate_taken: 409,
  unit_taken: 409,
  car_rented: 409,
  damage_decided: 409,
  alert_closed: 409,

  not_utf8: 400,
  broken_csv: 400,
  no_header: 400,
  columns_missing: 400,
  column_twice: 400,
  no_cars: 400,
  too_many_cars: 400,
  rows_faulty: 400,

  not_geojson: 400,
  not_degrees: 400,
  axes_swapped: 400,
  no_shapes: 400,
  no_areas: 400,
  unknown_zone_kind: 400,
  zone_flat: 400,
  zone_crosses_itself: 400,
  zone_too_detailed: 400,
  last_finish_zone: 409,
} as const
