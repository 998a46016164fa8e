import type { Feature } from '../http/feature'
import { account } from './account/index'
import { achievements } from './achievements/index'
import { airdrops } from './airdrops/index'
import { analytics } from './analytics/index'
import { billing } from './billing/index'
import { checkIn } from './check-in/index'
import { draws } from './draws/index'
import { inbox } from './inbox/index'
import { inventory } from './inventory/index'
import { market } from './market/index'
import { merchants } from './merchants/index'
import { minting } from './minting/index'
import { party } from './party/index'
import { profile } from './profile/index'
import { quests } from './quests/index'
import { safety } from './safety/index'
import { system } from './system/index'
import { till } from './till/index'

/** The one place where features meet. They hear of each other only through activity and hooks. */
export const features: readonly Feature[] = [
  system,
  account,
  merchants,
  minting,
  inventory,
  draws,
  till,
  checkIn,
  party,
  market,
  billing,
  quests,
  achievements,
  airdrops,
  analytics,
  inbox,
  safety,
  profile,
]
