import type { Area, NoParams } from '../../navigation/area'
import { ListingScreen } from './ListingScreen'
import { MarketScreen } from './MarketScreen'
import { ChooseSaleScreen, SellScreen } from './SellScreen'

export interface MarketScreens {
  Market: NoParams
  Listing: { listingId: string }
  ChooseSale: NoParams
  Sell: { itemId: string }
}

export const marketArea: Area<MarketScreens> = {
  screens: {
    Market: { screen: () => MarketScreen, path: 'market' },
    Listing: { screen: () => ListingScreen, path: 'listings/:listingId' },
    ChooseSale: { screen: () => ChooseSaleScreen, path: 'sell' },
    Sell: { screen: () => SellScreen, path: 'sell/:itemId' },
  },
}
