import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface BillingScreens {
  GoldStore: NoParams
  Plan: NoParams
}

export const billingArea: Area<BillingScreens> = {
  screens: {
    GoldStore: { screen: () => Unbuilt, path: 'gold' },
    Plan: { screen: () => Unbuilt, path: 'shop/plan' },
  },
}
