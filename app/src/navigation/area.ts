import type { ComponentType } from 'react'
import type { OfflineReads } from '../state/offline-cache'

export type NoParams = Record<never, never>

export interface ScreenEntry<Params> {
  /** A function, so that the screen's module runs only when it is first opened. */
  screen: () => ComponentType<Params>
  /** Its address under `/app/`. Params that the path does not name go in the query. */
  path: string
}

/** What an area's `routes.ts` adds to the app. A screen gets its params, all strings, as props. */
export interface Area<Screens> {
  screens: { [Name in keyof Screens]: ScreenEntry<Screens[Name]> }
  offline?: OfflineReads
  /** Mounted over every screen for as long as a user is signed in. */
  overlay?: () => ComponentType
}
