import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface MerchantsScreens {
  Merchant: { merchantId: string }
  Dashboard: NoParams
  ShopSetup: NoParams
}

export const merchantsArea: Area<MerchantsScreens> = {
  screens: {
    Merchant: { screen: () => Unbuilt, path: 'merchants/:merchantId' },
    Dashboard: { screen: () => Unbuilt, path: 'shop' },
    ShopSetup: { screen: () => Unbuilt, path: 'shop/setup' },
  },
}
