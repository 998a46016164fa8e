import type { ItemType } from '@stamp/core/rules/items'
import type { Area, NoParams } from '../../navigation/area'
import { CardBuilderScreen, NewCardScreen } from './CardBuilderScreen'
import { MinterScreen } from './MinterScreen'
import { TemplatesScreen } from './TemplatesScreen'

export interface MintingScreens {
  Templates: NoParams
  Minter: { templateId?: string; type?: ItemType }
  CardBuilder: NoParams
  NewCard: NoParams
}

export const mintingArea: Area<MintingScreens> = {
  screens: {
    Templates: { screen: () => TemplatesScreen, path: 'shop/items' },
    Minter: { screen: () => MinterScreen, path: 'shop/mint' },
    CardBuilder: { screen: () => CardBuilderScreen, path: 'shop/cards' },
    NewCard: { screen: () => NewCardScreen, path: 'shop/cards/new' },
  },
}
