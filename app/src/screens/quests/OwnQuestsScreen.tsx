import type { OwnQuest } from '@stamp/core/contract/quests'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Button, Card, confirm, EmptyState, List, Screen, Text } from '../../components'
import { ItemArt } from '../../components/art'
import { itemName, refusalText, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { act, usePagedRead } from '../../state'
import { makeStyles } from '../../theme'
import { OwnShop } from '../merchants/OwnShop'
import { endText, stepText, xpText } from './wording'

async function end({ id: questId, merchantId: id }: OwnQuest): Promise<void> {
  const isSure = await confirm({
    title: t('quests.builder.endTitle'),
    message: t('quests.builder.endMessage'),
    confirmLabel: t('quests.builder.endConfirm'),
    danger: true,
  })
  if (isSure) await act('POST /merchants/:id/quests/:questId/end', { id, questId })
}

function OwnQuestCard({ quest }: { quest: OwnQuest }): ReactElement {
  const styles = useStyles()
  const { title, ended, obstacle, reward, rewardsLeft } = quest
  const counts = { accepted: quest.acceptedCount, claimed: quest.claimedCount }
  return (
    <Card>
      <View style={styles.line}>
        <ItemArt item={reward} size={40} />
        <View style={styles.grow}>
          <Text variant="button" tone={ended ? 'muted' : undefined}>
            {title}
          </Text>
          <Text variant="caption" tone={ended ? 'muted' : 'accent'}>
            {endText(quest) ?? t('quests.builder.running')}
          </Text>
        </View>
      </View>
      <Text>{joinFacts(...quest.steps.map(stepText))}</Text>
      <Text variant="caption">
        {joinFacts(
          itemName(reward),
          rewardsLeft !== null && t('quests.left', { count: rewardsLeft }),
          xpText(quest.xp),
        )}
      </Text>
      {obstacle && !ended && (
        <Banner
          tone="muted"
          message={obstacle === 'quest-paused' ? t('quests.builder.paused') : refusalText(obstacle)}
        />
      )}
      <View style={styles.foot}>
        <Text variant="caption" style={styles.counts}>
          {t('quests.builder.counts', counts)}
        </Text>
        {!ended && (
          <Button
            small
            variant="outline"
            label={t('quests.builder.end')}
            spokenLabel={t('quests.builder.endNamed', { title })}
            onPress={() => end(quest)}
          />
        )}
      </View>
    </Card>
  )
}

function OwnQuests({ merchantId }: { merchantId: string }): ReactElement {
  const quests = usePagedRead('GET /merchants/:id/quests/all', { id: merchantId })
  return (
    <Screen
      title={t('quests.builder.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('quests.builder.add')} onPress={() => go.to('NewQuest')} />}
    >
      <List
        read={quests}
        items={quests.items}
        keyOf={(quest) => quest.id}
        renderItem={(quest) => <OwnQuestCard quest={quest} />}
        empty={
          <EmptyState icon="flag" title={t('quests.builder.empty')} message={t('quests.builder.emptyHint')} />
        }
      />
    </Screen>
  )
}

export function OwnQuestsScreen(): ReactElement {
  return <OwnShop title={t('quests.builder.title')}>{(shop) => <OwnQuests merchantId={shop.id} />}</OwnShop>
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  counts: { flexGrow: 1, flexShrink: 1 },
}))
