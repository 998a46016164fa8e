import type { AccountScreens } from '../screens/account/routes'
import type { AchievementsScreens } from '../screens/achievements/routes'
import type { AirdropsScreens } from '../screens/airdrops/routes'
import type { AnalyticsScreens } from '../screens/analytics/routes'
import type { BillingScreens } from '../screens/billing/routes'
import type { CheckInScreens } from '../screens/check-in/routes'
import type { DemoScreens } from '../screens/demo/routes'
import type { DrawsScreens } from '../screens/draws/routes'
import type { InboxScreens } from '../screens/inbox/routes'
import type { InventoryScreens } from '../screens/inventory/routes'
import type { MarketScreens } from '../screens/market/routes'
import type { MerchantsScreens } from '../screens/merchants/routes'
import type { MintingScreens } from '../screens/minting/routes'
import type { PartyScreens } from '../screens/party/routes'
import type { ProfileScreens } from '../screens/profile/routes'
import type { QuestsScreens } from '../screens/quests/routes'
import type { SafetyScreens } from '../screens/safety/routes'
import type { TillScreens } from '../screens/till/routes'

/** Every screen, by name, with its params. */
export type Screens = AccountScreens &
  AchievementsScreens &
  AirdropsScreens &
  AnalyticsScreens &
  BillingScreens &
  CheckInScreens &
  DemoScreens &
  DrawsScreens &
  InboxScreens &
  InventoryScreens &
  MarketScreens &
  MerchantsScreens &
  MintingScreens &
  PartyScreens &
  ProfileScreens &
  QuestsScreens &
  SafetyScreens &
  TillScreens

export type ScreenName = keyof Screens
