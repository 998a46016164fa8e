import type { Area } from '../../navigation/area'
import { DrawScreen } from './DrawScreen'
import { UnseenPrizes } from './UnseenPrizes'

export interface DrawsScreens {
  Draw: { itemId: string }
}

export const drawsArea: Area<DrawsScreens> = {
  screens: {
    Draw: { screen: () => DrawScreen, path: 'draw/:itemId' },
  },
  overlay: () => UnseenPrizes,
}
