import type { Scheme } from '@hvilina/theme'
import type { CarClass, Point, Zone } from '@hvilina/types/driver'

interface Marker extends Point {
  id: string
  /** What a screen reader calls it. */
  label: string
}

export interface CarMarker extends Marker {
  kind: 'car'
  class: CarClass
  /** The car that the screen is about: drawn larger. */
  chosen: boolean
}

interface ClusterMarker extends Marker {
  kind: 'cluster'
  count: number
}

/** Flat on purpose: a marker whose fields are all as before must not be drawn again. */
export type MapMarker = CarMarker | ClusterMarker

/** Shows all of `points`, no closer than `zoom`. Zoom levels are the web's: at 0 the world is 256 px wide. */
export interface MapCamera {
  points: Point[]
  zoom: number
}

export interface Viewport {
  /** West, south, east, north. */
  bounds: [number, number, number, number]
  zoom: number
}

/** The map fills its parent. */
export interface MapViewProps {
  scheme: Scheme
  /** The map moves whenever it is given another object, and otherwise stays where the user left it. */
  camera: MapCamera
  /** The pixels that controls and sheets cover. The camera aims at the rest. */
  padding?: { top: number, bottom: number }
  /** A picture that takes no gestures. */
  still?: boolean
  markers?: MapMarker[]
  /** Fades the markers: they are out of date. */
  greyed?: boolean
  /** `start_finish` is shaded in the brand colour and `no_parking` in the colour of danger. `travel` is not drawn. */
  zones?: Zone[]
  /** The user's own position. */
  position?: Point | null
  /** A dotted straight line. */
  route?: [Point, Point] | null
  /** A solid line with a ring at its start. */
  track?: Point[]
  destination?: Point | null
  onMarkerPress?: (marker: MapMarker) => void
  /** A press beside the markers. */
  onPress?: (point: Point) => void
  /** Called once the map is ready, and at the end of every move. */
  onViewportChange?: (viewport: Viewport) => void
}
