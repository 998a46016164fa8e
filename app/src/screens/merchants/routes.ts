import type { Area, NoParams } from '../../navigation/area'
import { BranchEditorScreen } from './BranchEditorScreen'
import { BranchesScreen } from './BranchesScreen'
import { BranchScreen } from './BranchScreen'
import { DashboardScreen } from './DashboardScreen'
import { MerchantScreen } from './MerchantScreen'
import { ShopProfileScreen } from './ShopProfileScreen'
import { ShopSetupScreen } from './ShopSetupScreen'

export interface MerchantsScreens {
  Merchant: { merchantId: string }
  Dashboard: NoParams
  ShopSetup: NoParams
  ShopProfile: NoParams
  Branches: NoParams
  Branch: { branchId: string }
  BranchEditor: { branchId?: string }
}

export const merchantsArea: Area<MerchantsScreens> = {
  screens: {
    Merchant: { screen: () => MerchantScreen, path: 'merchants/:merchantId' },
    Dashboard: { screen: () => DashboardScreen, path: 'shop' },
    ShopSetup: { screen: () => ShopSetupScreen, path: 'shop/setup' },
    ShopProfile: { screen: () => ShopProfileScreen, path: 'shop/profile' },
    Branches: { screen: () => BranchesScreen, path: 'shop/branches' },
    Branch: { screen: () => BranchScreen, path: 'shop/branches/:branchId' },
    BranchEditor: { screen: () => BranchEditorScreen, path: 'shop/branch-editor' },
  },
}
