import type { ComponentType } from 'react'
import type { Camera } from './camera'
import type { MapViewProps } from './map'
import type { LocalNotifications, PushService } from './notifications'
import type { Position } from './position'
import type { PurchaseService } from './purchases'
import type { TokenStore } from './tokenStore'
import type { CardFormProps, DatePickerProps } from './views'

export type * from './camera'
export type * from './map'
export type * from './notifications'
export type * from './position'
export type * from './purchases'
export type * from './tokenStore'
export type * from './views'

/** All that the app needs from the device and from outside. An entry point chooses them and hands them to `App`. */
export interface Adapters {
  /** The backend's address, with no slash at the end. */
  apiUrl: string
  /** What the list of sessions calls this device. */
  deviceName: string
  /** Absent in a build with no Maps key: the app then works from the list of cars. */
  MapView?: ComponentType<MapViewProps>
  DatePicker: ComponentType<DatePickerProps>
  CardForm: ComponentType<CardFormProps>
  position: Position
  camera: Camera
  tokenStore: TokenStore
  notifications: LocalNotifications
  /** Opens this app's page in the system's settings. */
  openSettings: () => Promise<void>
  /** Offers a PDF to be saved or sent on. */
  sharePdf: (fileName: string, bytes: ArrayBuffer) => Promise<void>
  push?: PushService
  purchases?: PurchaseService
}
