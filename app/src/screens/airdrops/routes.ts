import type { Area, NoParams } from '../../navigation/area'

export type AirdropsScreens = NoParams

export const airdropsArea: Area<AirdropsScreens> = {
  screens: {},
}
