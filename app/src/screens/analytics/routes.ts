import type { Area, NoParams } from '../../navigation/area'

export type AnalyticsScreens = NoParams

export const analyticsArea: Area<AnalyticsScreens> = {
  screens: {},
}
