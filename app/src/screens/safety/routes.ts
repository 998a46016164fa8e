import type { Area, NoParams } from '../../navigation/area'
import { BlockedScreen } from './BlockedScreen'
import { ModerationScreen } from './ModerationScreen'
import { ReportScreen, type ReportParams } from './ReportScreen'

export interface SafetyScreens {
  Report: ReportParams
  Blocked: NoParams
  Moderation: NoParams
}

export const safetyArea: Area<SafetyScreens> = {
  screens: {
    Report: { screen: () => ReportScreen, path: 'report/:targetKind/:targetId' },
    Blocked: { screen: () => BlockedScreen, path: 'blocked' },
    Moderation: { screen: () => ModerationScreen, path: 'moderation' },
  },
}
