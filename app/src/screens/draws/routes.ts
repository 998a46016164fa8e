import type { Area } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface DrawsScreens {
  Draw: { itemId: string }
}

export const drawsArea: Area<DrawsScreens> = {
  screens: {
    Draw: { screen: () => Unbuilt, path: 'draw/:itemId' },
  },
}
