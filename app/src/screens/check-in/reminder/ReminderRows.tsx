import { useState, type ReactNode } from 'react'
import { Linking } from 'react-native'
import { Banner, IconButton, Row, SwitchRow } from '../../../components'
import { allowReminders, CAN_REMIND } from '../../../device/reminders'
import { formatDate, t } from '../../../i18n'
import { atMinute } from './schedule'
import { useReminderSetting } from './setting'

const STEP_MINUTES = 30
const LAST_MINUTE = 24 * 60 - STEP_MINUTES

export function ReminderRows(): ReactNode {
  const [setting, change] = useReminderSetting()
  const [isRefused, setRefused] = useState(false)
  if (!CAN_REMIND || !setting) return null
  const { isOn, minute } = setting

  async function turn(on: boolean): Promise<void> {
    const isAllowed = on && (await allowReminders(t('checkIn.reminder.channel')))
    setRefused(on && !isAllowed)
    change({ isOn: isAllowed, minute })
  }
  const shiftBy = (minutes: number) => () => change({ isOn, minute: minute + minutes })

  return (
    <>
      <SwitchRow
        icon="bell"
        title={t('checkIn.reminder.title')}
        subtitle={t('checkIn.reminder.hint')}
        value={isOn}
        onChange={turn}
      />
      {isRefused && (
        <Banner
          tone="error"
          message={t('checkIn.reminder.refused')}
          action={{ label: t('checkIn.location.settings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {isOn && (
        <Row
          icon="clock"
          aria-live="polite"
          title={t('checkIn.reminder.at', { time: formatDate(atMinute(new Date(), minute), 'time') })}
          action={
            <>
              <IconButton
                icon="minus"
                label={t('checkIn.reminder.earlier')}
                disabled={minute <= 0}
                onPress={shiftBy(-STEP_MINUTES)}
              />
              <IconButton
                icon="plus"
                label={t('checkIn.reminder.later')}
                disabled={minute >= LAST_MINUTE}
                onPress={shiftBy(STEP_MINUTES)}
              />
            </>
          }
        />
      )}
    </>
  )
}
