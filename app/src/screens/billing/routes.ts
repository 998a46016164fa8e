import type { Area, NoParams } from '../../navigation/area'
import { GoldStoreScreen } from './GoldStoreScreen'
import { PlanScreen } from './PlanScreen'
import { ReceiptResender } from './ReceiptResender'

export interface BillingScreens {
  GoldStore: NoParams
  Plan: NoParams
}

export const billingArea: Area<BillingScreens> = {
  screens: {
    GoldStore: { screen: () => GoldStoreScreen, path: 'gold' },
    Plan: { screen: () => PlanScreen, path: 'shop/plan' },
  },
  overlay: () => ReceiptResender,
}
