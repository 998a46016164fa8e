import type { ReactElement } from 'react'
import { Row } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'

/** The way in to the achievements, which says when some wait to be claimed. */
export function AchievementsRow(): ReactElement {
  const { data } = useRead('GET /achievements/summary')
  const claimable = data?.claimable ?? 0
  return (
    <Row
      icon="award"
      title={t('achievements.title')}
      subtitle={data && t('achievements.earned', { earned: data.earned, total: data.total })}
      value={claimable > 0 ? t('achievements.toClaim', { count: claimable }) : undefined}
      highlighted={claimable > 0}
      onPress={() => go.to('Achievements')}
    />
  )
}
