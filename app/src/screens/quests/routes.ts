import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface QuestsScreens {
  Quests: NoParams
  QuestBuilder: NoParams
}

export const questsArea: Area<QuestsScreens> = {
  screens: {
    Quests: { screen: () => Unbuilt, path: 'quests' },
    QuestBuilder: { screen: () => Unbuilt, path: 'shop/quests' },
  },
}
