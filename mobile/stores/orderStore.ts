import type { Place, Point, TariffKind } from '@hvilina/types/driver'
import { create } from 'zustand'

/** A pin on the map, or a stored place with its names. */
export type Destination = Point & Partial<Pick<Place, 'names'>>

interface Order {
  kind: TariffKind
  insured: boolean
  destination: Destination | null
  /** The sheet asks for a destination, and a press on the map gives one. */
  picking: boolean
  comparing: boolean
}

const BLANK: Order = { kind: 'minute', insured: false, destination: null, picking: false, comparing: false }

/** What the user has chosen on the car sheet. It lasts through signing in, and through moving on from a car that was taken. */
export const useOrder = create<Order>(() => BLANK)

export const changeOrder = (change: Partial<Order>): void => useOrder.setState(change)

export const chooseTariff = (kind: TariffKind): void =>
  useOrder.setState(({ destination }) => ({ kind, comparing: false, picking: kind === 'fix' && !destination }))

export const clearOrder = (): void => useOrder.setState(BLANK)

/** The destination, for as long as it has a bearing on a price. */
export const useShownDestination = (): Destination | null =>
  useOrder(({ kind, comparing, destination }) => (kind === 'fix' || comparing ? destination : null))
