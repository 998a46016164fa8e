import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface PartyScreens {
  Party: NoParams
  Gift: { itemId: string }
}

export const partyArea: Area<PartyScreens> = {
  screens: {
    Party: { screen: () => Unbuilt, path: 'party' },
    Gift: { screen: () => Unbuilt, path: 'gift/:itemId' },
  },
}
