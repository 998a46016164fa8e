import type { Standing } from '@stamp/core/contract/check-in'
import type { ReactElement } from 'react'
import { Pill } from '../../../components'
import { Flame } from '../../../components/art'
import { formatNumber, t } from '../../../i18n'
import { go } from '../../../navigation/go'
import { useMe } from '../../../state'
import { InboxButton } from '../../inbox/InboxButton'
import { ProfileCodeButton } from '../../till/ProfileCodeButton'

export function HeaderActions({ today }: { today: Standing | undefined }): ReactElement {
  const me = useMe()
  const count = today?.streakDays ?? me.streakDays
  return (
    <>
      <ProfileCodeButton />
      <InboxButton />
      <Pill
        leading={<Flame size={18} lit={count > 0} />}
        label={formatNumber(count)}
        spokenLabel={t('checkIn.map.streak', { count })}
        onPress={() => go.to('Streak')}
      />
    </>
  )
}
