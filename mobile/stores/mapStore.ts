import type { Point } from '@hvilina/types/driver'
import { create } from 'zustand'
import type { MapCamera } from '@/ports'

export const ZOOM = { city: 11, district: 14, street: 16 } as const

/** The home map, as the controls and sheets above it steer it. `covered` is the height of the sheet, in px. */
export const useMapStore = create<{ camera: MapCamera | null, covered: number }>(() => ({ camera: null, covered: 0 }))

export const aimAt = (points: Point[], zoom: number): void => useMapStore.setState({ camera: { points, zoom } })

/** A hidden screen measures 0, which is no reason to move its map. */
export const coverMap = (height: number): void => useMapStore.setState(({ covered }) => ({ covered: Math.round(height) || covered }))
