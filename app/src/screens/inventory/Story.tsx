import type { StoryEvent } from '@stamp/core/contract/inventory'
import type { ReactElement } from 'react'
import { Row, Section, Tray } from '../../components'
import { formatDate, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { eventText } from './captions'

function EventRow({ event }: { event: StoryEvent }): ReactElement {
  const { reason, arrived, mine, holder, branchName, at } = event
  const other = mine ? null : holder
  const who = other ? `@${other.handle}` : t('inventory.story.earlierHolder')
  return (
    <Row
      icon={mine ? (arrived ? 'gift' : 'corner-down-right') : 'user'}
      title={eventText(reason, arrived)}
      subtitle={mine ? joinFacts(branchName, formatDate(at, 'dayAndTime')) : joinFacts(who, formatDate(at))}
      onPress={other ? () => go.to('Player', { userId: other.id }) : undefined}
    />
  )
}

/** How the item came, and who held it. */
export function Story({ events }: { events: StoryEvent[] | undefined }): ReactElement | null {
  if (!events) return null
  return (
    <Section title={t('inventory.story.title')}>
      <Tray>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Tray>
    </Section>
  )
}
