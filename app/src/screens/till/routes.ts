import type { ComponentType } from 'react'
import type { Area } from '../../navigation/area'
import { BranchQrScreen } from './BranchQrScreen'
import { CounterScreen } from './CounterScreen'
import { DevicesScreen } from './DevicesScreen'
import { DeviceTill } from './DeviceTill'
import { PairDevice } from './PairDevice'
import { ProfileCodeScreen } from './ProfileCodeScreen'
import { TillLogScreen } from './TillLogScreen'
import { TillScreen } from './TillScreen'
import { ProfileCodeKeeper } from './useProfileCode'

export interface TillScreens {
  Till: { branchId?: string }
  TillLog: { branchId?: string }
  Devices: { branchId: string }
  BranchQr: { branchId: string }
  ProfileCode: { merchantId?: string }
  Counter: { branchId: string; signature: string }
}

export const tillArea: Area<TillScreens> = {
  screens: {
    Till: { screen: () => TillScreen, path: 'till' },
    TillLog: { screen: () => TillLogScreen, path: 'till/log' },
    Devices: { screen: () => DevicesScreen, path: 'shop/branches/:branchId/devices' },
    BranchQr: { screen: () => BranchQrScreen, path: 'shop/branches/:branchId/qr' },
    ProfileCode: { screen: () => ProfileCodeScreen, path: 'code' },
    // Shops have printed this path, so it can never change.
    Counter: { screen: () => CounterScreen, path: 'counter/:branchId/:signature' },
  },
  offline: {
    'GET /me/profile-codes': { shape: { items: [{ code: 'string', expiresAt: 'string', used: 'boolean' }] } },
  },
  overlay: () => ProfileCodeKeeper,
}

/** A staff device has no user and no navigator, so these two stand alone. */
export const deviceScreens = {
  PairDevice: (): ComponentType<{ onBack: () => void }> => PairDevice,
  DeviceTill: (): ComponentType => DeviceTill,
}
