import type { Point } from '@hvilina/types/driver'

export interface Position {
  /** Asks the user, where the system still allows asking. */
  requestPermission: () => Promise<boolean>
  /** A permission for the approximate position does not count. */
  hasPermission: () => Promise<boolean>
  /** A fresh fix. It may never settle, so callers bring their own time limit. */
  current: () => Promise<Point>
  /** Resolves to the function that stops watching. */
  watch: (listener: (point: Point) => void) => Promise<() => void>
}
