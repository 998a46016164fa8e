import { useEffect, useState } from 'react'
import { accountFile, useMe } from '../../../state'

export interface ReminderSetting {
  isOn: boolean
  /** Minutes after midnight on the phone's clock. */
  minute: number
}

const DEFAULT: ReminderSetting = { isOn: false, minute: 18 * 60 }
const file = accountFile<ReminderSetting>('reminder', { isOn: 'boolean', minute: 'number' })
const listeners = new Set<(setting: ReminderSetting) => void>()

/** Kept on this phone for this account. Null until it has been read. */
export function useReminderSetting(): [ReminderSetting | null, (setting: ReminderSetting) => void] {
  const { id } = useMe()
  const [setting, setSetting] = useState<ReminderSetting | null>(null)

  useEffect(() => {
    void file.read(id).then((saved) => setSetting(saved ?? DEFAULT))
    listeners.add(setSetting)
    return () => void listeners.delete(setSetting)
  }, [id])

  function change(next: ReminderSetting): void {
    void file.write(id, next)
    listeners.forEach((listener) => listener(next))
  }
  return [setting, change]
}
