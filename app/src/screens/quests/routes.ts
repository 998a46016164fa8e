import type { Area, NoParams } from '../../navigation/area'
import { NewQuestScreen } from './NewQuestScreen'
import { OwnQuestsScreen } from './OwnQuestsScreen'
import { QuestScreen } from './QuestScreen'
import { QuestsScreen } from './QuestsScreen'

export interface QuestsScreens {
  Quests: NoParams
  Quest: { questId: string }
  QuestBuilder: NoParams
  NewQuest: NoParams
}

export const questsArea: Area<QuestsScreens> = {
  screens: {
    Quests: { screen: () => QuestsScreen, path: 'quests' },
    Quest: { screen: () => QuestScreen, path: 'quests/:questId' },
    QuestBuilder: { screen: () => OwnQuestsScreen, path: 'shop/quests' },
    NewQuest: { screen: () => NewQuestScreen, path: 'shop/quests/new' },
  },
}
