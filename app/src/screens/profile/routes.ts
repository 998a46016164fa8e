import type { Balance } from '@stamp/core/rules/ledger'
import type { Area, NoParams } from '../../navigation/area'
import { DeleteAccountScreen } from './DeleteAccountScreen'
import { HandleScreen } from './HandleScreen'
import { HistoryScreen } from './HistoryScreen'
import { PlayerScreen } from './PlayerScreen'
import { ProfileScreen } from './ProfileScreen'
import { RanksScreen } from './RanksScreen'
import { SettingsScreen } from './SettingsScreen'

export interface ProfileScreens {
  Profile: NoParams
  Ranks: NoParams
  History: { balance?: Balance }
  Player: { userId: string }
  Settings: NoParams
  Handle: NoParams
  DeleteAccount: NoParams
}

export const profileArea: Area<ProfileScreens> = {
  screens: {
    Profile: { screen: () => ProfileScreen, path: 'profile' },
    Ranks: { screen: () => RanksScreen, path: 'ranks' },
    History: { screen: () => HistoryScreen, path: 'history' },
    Player: { screen: () => PlayerScreen, path: 'players/:userId' },
    Settings: { screen: () => SettingsScreen, path: 'settings' },
    Handle: { screen: () => HandleScreen, path: 'settings/handle' },
    DeleteAccount: { screen: () => DeleteAccountScreen, path: 'delete-account' },
  },
}
