import type { Area, NoParams } from '../../navigation/area'
import { InboxScreen } from './InboxScreen'
import { PushToasts } from './PushToasts'

export interface InboxScreens {
  Inbox: NoParams
}

export const inboxArea: Area<InboxScreens> = {
  screens: { Inbox: { screen: () => InboxScreen, path: 'inbox' } },
  overlay: () => PushToasts,
}
