import type { ReactElement } from 'react'
import { EmptyState, Figure, Loaded, Row, Screen, Text, Tray } from '../../components'
import { formatDate, formatNumber, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, useRead } from '../../state'
import { confirmBlock } from '../safety/block'
import { Hero } from './Hero'

function SafetyRows({ userId, name }: { userId: string; name: string }): ReactElement {
  async function block(): Promise<void> {
    // The screens that led here may show what is now hidden.
    if (await confirmBlock({ userId }, name)) go.home()
  }
  return (
    <Tray>
      <Row
        icon="alert-triangle"
        title={t('safety.report')}
        onPress={() => go.to('Report', { targetKind: 'user', targetId: userId, name })}
      />
      <Row icon="slash" tone="error" title={t('safety.block')} trailing={false} onPress={block} />
    </Tray>
  )
}

export function PlayerScreen({ userId }: { userId: string }): ReactElement {
  const me = useMe()
  const player = useRead('GET /players/:id', { id: userId })
  const isGone = player.error?.code === 'not-found' || player.error?.code === 'invalid-input'
  return (
    <Screen title={t('profile.player')} onRefresh={player.refetch}>
      {isGone ? (
        <EmptyState icon="user-x" title={t('profile.noPlayer')} message={t('profile.noPlayerHint')} />
      ) : (
        <Loaded read={player}>
          {(data) => (
            <>
              <Hero player={data} />
              <Tray across>
                <Figure value={formatNumber(data.xp)} label={t('profile.xp')} />
                <Figure value={formatNumber(data.streakDays)} label={t('profile.streak')} />
                <Figure value={formatNumber(data.bestStreak)} label={t('profile.bestStreak')} />
              </Tray>
              <Text variant="caption" center>
                {t('profile.since', { date: formatDate(data.createdAt, 'month') })}
              </Text>
              {data.id !== me.id && <SafetyRows userId={data.id} name={`@${data.handle}`} />}
            </>
          )}
        </Loaded>
      )}
    </Screen>
  )
}
