import type { Area, NoParams } from '../../navigation/area'
import { AirdropComposerScreen } from './AirdropComposerScreen'
import { AirdropsScreen } from './AirdropsScreen'
import { ShareComposerScreen } from './ShareComposerScreen'
import { SharingScreen } from './SharingScreen'

export interface AirdropsScreens {
  Airdrops: NoParams
  AirdropComposer: NoParams
  Sharing: NoParams
  ShareComposer: NoParams
}

export const airdropsArea: Area<AirdropsScreens> = {
  screens: {
    Airdrops: { screen: () => AirdropsScreen, path: 'shop/airdrops' },
    AirdropComposer: { screen: () => AirdropComposerScreen, path: 'shop/airdrops/new' },
    Sharing: { screen: () => SharingScreen, path: 'shop/sharing' },
    ShareComposer: { screen: () => ShareComposerScreen, path: 'shop/sharing/new' },
  },
}
