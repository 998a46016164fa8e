import type { Area, NoParams } from '../../navigation/area'
import { AlbumScreen } from './AlbumScreen'
import { CouponScreen } from './CouponScreen'
import { InventoryOverlay } from './InventoryOverlay'
import { InventoryScreen } from './InventoryScreen'
import { ItemScreen } from './ItemScreen'
import { PastItemsScreen } from './PastItemsScreen'
import { StampCardScreen } from './StampCardScreen'

export interface InventoryScreens {
  Inventory: NoParams
  PastItems: NoParams
  Item: { itemId: string }
  StampCard: { merchantId: string; cardId?: string }
  Coupon: { itemId: string }
  Album: { merchantId?: string }
}

export const inventoryArea: Area<InventoryScreens> = {
  screens: {
    Inventory: { screen: () => InventoryScreen, path: 'inventory' },
    PastItems: { screen: () => PastItemsScreen, path: 'past-items' },
    Item: { screen: () => ItemScreen, path: 'items/:itemId' },
    StampCard: { screen: () => StampCardScreen, path: 'cards/:merchantId' },
    Coupon: { screen: () => CouponScreen, path: 'coupons/:itemId' },
    Album: { screen: () => AlbumScreen, path: 'album' },
  },
  // Held items are kept by the wallet instead.
  offline: {
    'GET /album': { shape: { items: [{ templateId: 'string' }], found: 'number', total: 'number' }, keep: 5 },
  },
  overlay: () => InventoryOverlay,
}
