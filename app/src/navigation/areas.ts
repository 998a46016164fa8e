import { accountArea } from '../screens/account/routes'
import { achievementsArea } from '../screens/achievements/routes'
import { airdropsArea } from '../screens/airdrops/routes'
import { analyticsArea } from '../screens/analytics/routes'
import { billingArea } from '../screens/billing/routes'
import { checkInArea } from '../screens/check-in/routes'
import { demoArea } from '../screens/demo/routes'
import { drawsArea } from '../screens/draws/routes'
import { inboxArea } from '../screens/inbox/routes'
import { inventoryArea } from '../screens/inventory/routes'
import { marketArea } from '../screens/market/routes'
import { merchantsArea } from '../screens/merchants/routes'
import { mintingArea } from '../screens/minting/routes'
import { partyArea } from '../screens/party/routes'
import { profileArea } from '../screens/profile/routes'
import { questsArea } from '../screens/quests/routes'
import { safetyArea } from '../screens/safety/routes'
import { tillArea } from '../screens/till/routes'
import type { OfflineReads } from '../state/offline-cache'
import type { ScreenEntry } from './area'

const AREAS = [
  accountArea,
  achievementsArea,
  airdropsArea,
  analyticsArea,
  billingArea,
  checkInArea,
  demoArea,
  drawsArea,
  inboxArea,
  inventoryArea,
  marketArea,
  merchantsArea,
  mintingArea,
  partyArea,
  profileArea,
  questsArea,
  safetyArea,
  tillArea,
]

export const SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.screens as Record<string, ScreenEntry<object>>).map(([name, entry]) => ({
    name,
    ...entry,
  })),
)

export const OVERLAYS = AREAS.flatMap((area) => area.overlay ?? [])

export const OFFLINE_READS: OfflineReads = Object.fromEntries(
  AREAS.flatMap((area) => Object.entries(area.offline ?? {})),
)
