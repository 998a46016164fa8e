import type { ComponentType } from 'react'
import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface TillScreens {
  Till: { branchId?: string }
  TillLog: NoParams
  Devices: { branchId: string }
  BranchQr: { branchId: string }
  ProfileCode: { merchantId?: string }
}

export const tillArea: Area<TillScreens> = {
  screens: {
    Till: { screen: () => Unbuilt, path: 'till' },
    TillLog: { screen: () => Unbuilt, path: 'till/log' },
    Devices: { screen: () => Unbuilt, path: 'shop/branches/:branchId/devices' },
    BranchQr: { screen: () => Unbuilt, path: 'shop/branches/:branchId/qr' },
    ProfileCode: { screen: () => Unbuilt, path: 'code' },
  },
}

/** A staff device has no user and no navigator, so these two stand alone. */
export const deviceScreens = {
  PairDevice: (): ComponentType<{ onBack: () => void }> => Unbuilt,
  DeviceTill: (): ComponentType => Unbuilt,
}
