import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface ProfileScreens {
  Profile: NoParams
  Settings: NoParams
  Player: { userId: string }
}

export const profileArea: Area<ProfileScreens> = {
  screens: {
    Profile: { screen: () => Unbuilt, path: 'profile' },
    Settings: { screen: () => Unbuilt, path: 'settings' },
    Player: { screen: () => Unbuilt, path: 'players/:userId' },
  },
}
