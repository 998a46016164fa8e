import type { Area, NoParams } from '../../navigation/area'
import { AnalyticsScreen } from './AnalyticsScreen'

export interface AnalyticsScreens {
  Analytics: NoParams
}

export const analyticsArea: Area<AnalyticsScreens> = {
  screens: { Analytics: { screen: () => AnalyticsScreen, path: 'shop/analytics' } },
}
