import type { Area, NoParams } from '../../navigation/area'
import { AchievementsScreen } from './AchievementsScreen'

export interface AchievementsScreens {
  Achievements: NoParams
}

export const achievementsArea: Area<AchievementsScreens> = {
  screens: {
    Achievements: { screen: () => AchievementsScreen, path: 'achievements' },
  },
}
