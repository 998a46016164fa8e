import { useEffect } from 'react'
import { setReminders } from '../../../device/reminders'
import { serverNow, useRead } from '../../../state'
import { currentStatus } from '../../../state/store'
import { remindersFor } from './schedule'
import { useReminderSetting } from './setting'

/** Keeps the phone's scheduled reminders in step with the streak, whichever screen is open. */
export function ReminderKeeper(): null {
  const [setting] = useReminderSetting()
  const standing = useRead('GET /streak', setting?.isOn ? {} : null).data

  useEffect(() => {
    if (setting?.isOn === false) void setReminders([])
    else if (setting && standing)
      void setReminders(remindersFor(standing, setting.minute, new Date(), serverNow()))
  }, [setting, standing])

  // Android also unmounts the app when the player leaves it, and then the reminders must stay.
  useEffect(
    () => () => {
      if (!currentStatus().session) void setReminders([])
    },
    [],
  )
  return null
}
