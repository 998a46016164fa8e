import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface CheckInScreens {
  Map: { branchId?: string }
  Streak: NoParams
}

export const checkInArea: Area<CheckInScreens> = {
  screens: {
    Map: { screen: () => Unbuilt, path: 'map' },
    Streak: { screen: () => Unbuilt, path: 'streak' },
  },
}
