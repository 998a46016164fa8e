// Reminders are scheduled on the phone itself: no push token is ever requested.
import * as Notifications from 'expo-notifications'

const CHANNEL = 'streak'

export interface Reminder {
  at: Date
  title: string
  body: string
}

export const CAN_REMIND: boolean = true

/** `channelName` is what Android lists in the app's notification settings. */
export async function allowReminders(channelName: string): Promise<boolean> {
  // Android 13 shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  })
  return (await Notifications.requestPermissionsAsync()).granted
}

async function replace(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    })
  }
}

let queue = Promise.resolve()

/** Replaces all that were scheduled before. Calls run in turn, so that two never interleave. */
export function setReminders(reminders: Reminder[]): Promise<void> {
  const run = (): Promise<void> => replace(reminders)
  return (queue = queue.then(run, run))
}
