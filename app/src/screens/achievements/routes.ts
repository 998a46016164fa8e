import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface AchievementsScreens {
  Achievements: NoParams
}

export const achievementsArea: Area<AchievementsScreens> = {
  screens: {
    Achievements: { screen: () => Unbuilt, path: 'achievements' },
  },
}
