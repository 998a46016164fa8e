import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'
import { QuestScreen } from './QuestScreen'
import { QuestsScreen } from './QuestsScreen'

export interface QuestsScreens {
  Quests: NoParams
  Quest: { questId: string }
  QuestBuilder: NoParams
}

export const questsArea: Area<QuestsScreens> = {
  screens: {
    Quests: { screen: () => QuestsScreen, path: 'quests' },
    Quest: { screen: () => QuestScreen, path: 'quests/:questId' },
    QuestBuilder: { screen: () => Unbuilt, path: 'shop/quests' },
  },
}
