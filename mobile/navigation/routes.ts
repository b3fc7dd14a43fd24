import type { ComponentType } from 'react'

/** What one subject adds to the app. */
export interface Routes<Params> {
  screens: { [Name in keyof Params]?: ComponentType<{ route: { params: Params[Name] } }> }
  /** Hooks that run for as long as the app does, whichever screen is open. */
  effects: (() => void)[]
}
