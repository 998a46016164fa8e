import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface MarketScreens {
  Market: NoParams
  Sell: { itemId: string }
}

export const marketArea: Area<MarketScreens> = {
  screens: {
    Market: { screen: () => Unbuilt, path: 'market' },
    Sell: { screen: () => Unbuilt, path: 'sell/:itemId' },
  },
}
