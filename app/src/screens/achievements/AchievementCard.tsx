import type { AchievementView } from '@stamp/core/contract/achievements'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Icon, Row, Text } from '../../components'
import { ItemArt } from '../../components/art'
import { haptic } from '../../device/haptics'
import { currentLanguage, itemName, t } from '../../i18n'
import { act, toast } from '../../state'
import { makeStyles } from '../../theme'
import { Meter } from '../quests/Meter'
import { MEASURE_ICONS } from './measure-icons'

const ART_SIZE = 36

function rewardText(xp: number, silver: number, item: ItemSummary | null | undefined): string {
  const amounts = [`+${t('common.xp', { amount: xp })}`, `+${t('common.silver', { amount: silver })}`]
  return [...amounts, ...(item ? [itemName(item)] : [])].join(' · ')
}

export function AchievementCard({ achievement }: { achievement: AchievementView }): ReactElement {
  const { id, metric, goal, value, unclaimed, rewardXp, rewardSilver, rewardItem } = achievement
  const styles = useStyles()
  const name = achievement.names[currentLanguage()]
  const isClaimed = value === goal && unclaimed === 0

  async function claim(): Promise<void> {
    const result = await act('POST /achievements/:id/claim', { id })
    if (!result.ok) return
    const { xp, silver, items } = result.data
    haptic('success')
    toast(t('achievements.paid', { name, reward: rewardText(xp, silver, items[0]) }))
  }

  const art = rewardItem ? (
    <ItemArt item={rewardItem} size={ART_SIZE} />
  ) : (
    <View style={styles.disc}>
      <Icon
        name={isClaimed ? 'check' : MEASURE_ICONS[metric]}
        size={18}
        tone={isClaimed ? 'muted' : 'accent'}
      />
    </View>
  )
  const claimButton = unclaimed > 0 && (
    <Button
      // The list recycles its rows, and a spinner must not pass to another achievement.
      key={id}
      small
      label={unclaimed > 1 ? t('achievements.claimTimes', { count: unclaimed }) : t('achievements.claim')}
      spokenLabel={t('achievements.claimNamed', { name })}
      onPress={claim}
    />
  )
  return (
    <Row
      title={name}
      subtitle={t(`achievements.goal.${metric}`, { count: goal })}
      leading={art}
      tone={isClaimed ? 'muted' : undefined}
      highlighted={unclaimed > 0}
      trailing={isClaimed && <Text variant="caption">{t('achievements.claimed')}</Text>}
      action={claimButton}
    >
      {!isClaimed && (
        <Meter label={name} value={unclaimed > 0 ? goal : value} goal={goal}>
          <Text variant="caption" tone="accent">
            {rewardText(rewardXp, rewardSilver, rewardItem)}
          </Text>
        </Meter>
      )}
    </Row>
  )
}

const useStyles = makeStyles(({ color, radius }) => ({
  disc: {
    width: ART_SIZE,
    height: ART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.tray,
  },
}))
