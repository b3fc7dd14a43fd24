import type { Car, CarClass } from '@hvilina/types/driver'
import { createKeptStore } from './keptStore'

interface Filters {
  /** Empty lets every class through. */
  classes: CarClass[]
  minFuelPct: number
}

const NO_FILTERS: Filters = { classes: [], minFuelPct: 0 }

export const useFilters = createKeptStore('filters', NO_FILTERS)

export const passesFilters = (car: Car, { classes, minFuelPct }: Filters): boolean =>
  car.fuelPct >= minFuelPct && (classes.length === 0 || classes.includes(car.class))

export const toggleClass = (toggled: CarClass): void => {
  const { classes } = useFilters.getState()
  useFilters.setState({ classes: classes.includes(toggled) ? classes.filter((other) => other !== toggled) : [...classes, toggled] })
}

export const setMinFuel = (minFuelPct: number): void => {
  useFilters.setState({ minFuelPct })
}

export const clearFilters = (): void => {
  useFilters.setState(NO_FILTERS)
}
