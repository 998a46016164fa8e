import type { RefusalCode } from '@stamp/core/refusals/index'
import { account, accountRefusals } from './account'
import { achievements, achievementsRefusals } from './achievements'
import { airdrops, airdropsRefusals } from './airdrops'
import { analytics, analyticsRefusals } from './analytics'
import { billing, billingRefusals } from './billing'
import { checkIn, checkInRefusals } from './check-in'
import { demo } from './demo'
import { draws, drawsRefusals } from './draws'
import { inbox, inboxRefusals } from './inbox'
import { inventory, inventoryRefusals } from './inventory'
import { market, marketRefusals } from './market'
import { merchants, merchantsRefusals } from './merchants'
import { minting, mintingRefusals } from './minting'
import { party, partyRefusals } from './party'
import { profile, profileRefusals } from './profile'
import { quests, questsRefusals } from './quests'
import { safety, safetyRefusals } from './safety'
import { till, tillRefusals } from './till'
import { shared, sharedRefusals } from './shared'

export const es = {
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

export const esRefusals: Record<RefusalCode, string> = {
  ...sharedRefusals,
  ...accountRefusals,
  ...achievementsRefusals,
  ...airdropsRefusals,
  ...analyticsRefusals,
  ...billingRefusals,
  ...checkInRefusals,
  ...drawsRefusals,
  ...inboxRefusals,
  ...inventoryRefusals,
  ...marketRefusals,
  ...merchantsRefusals,
  ...mintingRefusals,
  ...partyRefusals,
  ...profileRefusals,
  ...questsRefusals,
  ...safetyRefusals,
  ...tillRefusals,
}
