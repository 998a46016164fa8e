import type { ItemType } from '@stamp/core/rules/items'
import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface MintingScreens {
  Templates: NoParams
  Minter: { templateId?: string; type?: ItemType }
  CardBuilder: NoParams
}

export const mintingArea: Area<MintingScreens> = {
  screens: {
    Templates: { screen: () => Unbuilt, path: 'shop/items' },
    Minter: { screen: () => Unbuilt, path: 'shop/mint' },
    CardBuilder: { screen: () => Unbuilt, path: 'shop/cards' },
  },
}
