import type { Area, NoParams } from '../../navigation/area'
import { ChooseGiftScreen, GiftScreen } from './GiftScreen'
import { PartyScreen } from './PartyScreen'

export interface PartyScreens {
  Party: NoParams
  ChooseGift: { toUserId: string }
  Gift: { itemId: string; toUserId?: string }
}

export const partyArea: Area<PartyScreens> = {
  screens: {
    Party: { screen: () => PartyScreen, path: 'party' },
    ChooseGift: { screen: () => ChooseGiftScreen, path: 'party/gift/:toUserId' },
    Gift: { screen: () => GiftScreen, path: 'gift/:itemId' },
  },
}
