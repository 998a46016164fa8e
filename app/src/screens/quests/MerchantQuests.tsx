import type { Quest } from '@stamp/core/contract/quests'
import type { ReactElement, ReactNode } from 'react'
import { Loaded, Row, Section, Tray } from '../../components'
import { t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'
import { standingText } from './wording'

const COMPACT_ROWS = 2

interface MerchantQuestsProps {
  merchantId: string
  /** For the map's sheet: two rows at most, with no heading, spinner or error. */
  compact?: boolean
}

function QuestLine({ quest, compact }: { quest: Quest; compact: boolean }): ReactElement {
  return (
    <Row
      icon="flag"
      title={quest.title}
      subtitle={joinFacts(compact && t('quests.quest'), standingText(quest))}
      highlighted={quest.state === 'completed'}
      onPress={() => go.to('Quest', { questId: quest.id })}
    />
  )
}

/** A shop's quests, with the player's own first. It draws nothing when there are none. */
export function MerchantQuests({ merchantId, compact = false }: MerchantQuestsProps): ReactNode {
  const quests = useRead('GET /merchants/:id/quests', { id: merchantId })
  const line = (quest: Quest): ReactElement => <QuestLine key={quest.id} quest={quest} compact={compact} />
  if (compact) return quests.data?.items.slice(0, COMPACT_ROWS).map(line)
  return (
    <Loaded inline read={quests}>
      {({ items }) =>
        items.length > 0 && (
          <Section title={t('quests.title')}>
            <Tray>{items.map(line)}</Tray>
          </Section>
        )
      }
    </Loaded>
  )
}
