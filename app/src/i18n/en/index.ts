import { account } from './account'
import { achievements } from './achievements'
import { airdrops } from './airdrops'
import { analytics } from './analytics'
import { billing } from './billing'
import { checkIn } from './check-in'
import { demo } from './demo'
import { draws } from './draws'
import { inbox } from './inbox'
import { inventory } from './inventory'
import { market } from './market'
import { merchants } from './merchants'
import { minting } from './minting'
import { party } from './party'
import { profile } from './profile'
import { quests } from './quests'
import { safety } from './safety'
import { till } from './till'
import { shared } from './shared'

export const en = {
  ...shared,
  account,
  achievements,
  airdrops,
  analytics,
  billing,
  checkIn,
  demo,
  draws,
  inbox,
  inventory,
  market,
  merchants,
  minting,
  party,
  profile,
  quests,
  safety,
  till,
}
