import type { Area, NoParams } from '../../navigation/area'

export type AccountScreens = NoParams

export const accountArea: Area<AccountScreens> = {
  screens: {},
  offline: {
    'GET /me': {
      shape: { id: 'string', handle: 'string', roles: ['string'], xp: 'number', onboarded: 'boolean' },
    },
  },
}
