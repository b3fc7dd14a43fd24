import type { Point } from '@hvilina/types'
import { LANDMARKS } from './city/landmarks'

/** What a real phone would know by itself. The browser app keeps it in local storage, where the control panel and the tests set it. */
export interface Handset {
  token: string | null
  /** Null is a phone that never gets a fix. */
  position: Point | null
  locationAllowed: boolean
  cameraAllowed: boolean
  /** Drawn pictures in place of the webcam and the file chooser. */
  samplePhotos: boolean
  /** False is a build with no Maps key. It takes effect at the next launch. */
  hasMap: boolean
}

export const HANDSET_KEY = 'hvilina.handset'

export const NEW_HANDSET: Handset = {
  token: null,
  position: LANDMARKS.upperTown,
  locationAllowed: true,
  cameraAllowed: true,
  samplePhotos: true,
  hasMap: true,
}
