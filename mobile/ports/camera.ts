import type { ComponentType, Ref } from 'react'

/** An upright image on the device. It is plain data, so a draft can keep it across a restart. */
export interface Photo {
  uri: string
  width: number
  height: number
}

export interface Shutter {
  take: () => Promise<Photo>
}

/** The bare viewfinder, which fills its parent. */
export interface ViewfinderProps {
  ref: Ref<Shutter>
  facing: 'front' | 'back'
  /** The shutter works from here on. */
  onReady: () => void
}

export interface Camera {
  requestPermission: () => Promise<boolean>
  Viewfinder: ComponentType<ViewfinderProps>
  /** Lets the user choose one of their photos; null if they chose none. */
  pick: () => Promise<Photo | null>
  /** The photo that was chosen while the system had ended the app behind the picker. */
  recoverPick: () => Promise<Photo | null>
  /** A JPEG of at most `LIMITS.photoEdgePx` on its long edge, never enlarged. */
  shrink: (photo: Photo) => Promise<Photo>
  /** What this platform's `FormData` takes as a file. */
  toFormPart: (photo: Photo) => Promise<Blob>
}
