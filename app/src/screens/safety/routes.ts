import type { Area } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface SafetyScreens {
  Report: { targetKind: 'user' | 'merchant' | 'item'; targetId: string; name: string }
}

export const safetyArea: Area<SafetyScreens> = {
  screens: {
    Report: { screen: () => Unbuilt, path: 'report/:targetKind/:targetId' },
  },
}
