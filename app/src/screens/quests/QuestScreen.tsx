import type { Quest } from '@stamp/core/contract/quests'
import type { ReactElement, ReactNode } from 'react'
import { Banner, Button, Card, confirm, Loaded, Row, Screen, Section, Text } from '../../components'
import { ItemRow, ShopLogo } from '../../components/art'
import { formatDate, refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useMe, useRead } from '../../state'
import { makeStyles } from '../../theme'
import { shortfalls } from './reward-notes'
import { StepMeters } from './StepMeters'
import { useClaim } from './useClaim'
import { endText, xpText } from './wording'

/** Why the quest cannot be played, if it cannot. */
function hindrance({ state, ended, obstacle }: Quest): string | null {
  if (state === 'claimed') return t('quests.claimed')
  if (state !== 'completed' && ended) return refusalText('quest-ended')
  return state === 'available' && obstacle ? refusalText(obstacle) : null
}

function stockText({ state, ended, heldUntil, rewardsLeft }: Quest): string | undefined {
  if (state === 'claimed' || (ended && state !== 'completed')) return undefined
  if (heldUntil) return t('quests.heldUntil', { date: formatDate(heldUntil, 'dayAndTime') })
  return rewardsLeft === null ? undefined : t('quests.left', { count: rewardsLeft })
}

function Details({ quest }: { quest: Quest }): ReactElement {
  const styles = useStyles()
  const { merchantId } = useMe()
  const { shop } = quest
  const stopped = hindrance(quest)
  return (
    <>
      <Text variant="name">{quest.title}</Text>
      {stopped && <Banner message={stopped} icon={quest.state === 'claimed' ? 'check-circle' : undefined} />}
      <Row
        leading={<ShopLogo logoUrl={shop.logoUrl} category={shop.category} />}
        title={shop.name}
        subtitle={!quest.ended && endText(quest)}
        onPress={() => go.to('Merchant', { merchantId: shop.id })}
      />
      <Section title={t('quests.steps')}>
        <Card style={styles.steps}>
          <StepMeters quest={quest} />
        </Card>
        <Text variant="caption">{t('quests.stepsHint')}</Text>
      </Section>
      <Section title={t('quests.reward')}>
        <ItemRow item={quest.reward} subtitle={stockText(quest)} value={xpText(quest.xp)} />
        {shortfalls(quest, merchantId).map((note) => (
          <Banner key={note} message={note} />
        ))}
      </Section>
    </>
  )
}

async function accept({ id }: Quest): Promise<void> {
  if ((await act('POST /quests/:id/accept', { id })).ok) toast(t('quests.accepted'))
}

async function abandon({ id, ended }: Quest): Promise<void> {
  const question = {
    title: t('quests.abandonTitle'),
    message: t('quests.abandonMessage'),
    confirmLabel: t('quests.abandonConfirm'),
    danger: true,
  }
  if (!ended && !(await confirm(question))) return
  if ((await act('POST /quests/:id/abandon', { id })).ok) go.back()
}

function mainAction(quest: Quest, claim: (quest: Quest) => Promise<void>): ReactNode {
  if (quest.state === 'completed') return <Button label={t('quests.claim')} onPress={() => claim(quest)} />
  if (quest.state === 'active') {
    const label = t(quest.ended ? 'quests.remove' : 'quests.abandon')
    return <Button variant="outline" label={label} onPress={() => abandon(quest)} />
  }
  return hindrance(quest) ? null : <Button label={t('quests.accept')} onPress={() => accept(quest)} />
}

export function QuestScreen({ questId }: { questId: string }): ReactElement {
  const quest = useRead('GET /quests/:id', { id: questId })
  const { claim, paidDialog } = useClaim()
  return (
    <Screen
      title={t('quests.quest')}
      onRefresh={quest.refetch}
      footer={quest.data && mainAction(quest.data, claim)}
    >
      <Loaded read={quest}>{(data) => <Details quest={data} />}</Loaded>
      {paidDialog}
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({ steps: { gap: space.md } }))
