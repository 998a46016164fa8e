import type { Area, NoParams } from '../../navigation/area'
import { Unbuilt } from '../../navigation/Unbuilt'

export interface InboxScreens {
  Inbox: NoParams
}

export const inboxArea: Area<InboxScreens> = {
  screens: {
    Inbox: { screen: () => Unbuilt, path: 'inbox' },
  },
}
