import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface InventoryScreens {
  Inventory: NoParams
  Item: { itemId: string }
  StampCard: { merchantId: string; cardId?: string }
  Coupon: { itemId: string }
  Album: { merchantId?: string }
}

export const inventoryArea: Area<InventoryScreens> = {
  screens: {
    Inventory: { screen: () => Unbuilt, path: 'inventory' },
    Item: { screen: () => Unbuilt, path: 'items/:itemId' },
    StampCard: { screen: () => Unbuilt, path: 'cards/:merchantId' },
    Coupon: { screen: () => Unbuilt, path: 'coupons/:itemId' },
    Album: { screen: () => Unbuilt, path: 'album' },
  },
}
