import type { ProgressNote } from '@stamp/core/contract/shapes'
import type { ReactElement, ReactNode } from 'react'
import { ProgressBar, Row } from '../../components'
import { currentLanguage, t, joinFacts } from '../../i18n'

function QuestNote({ note: { title, value, goal } }: { note: ProgressNote }): ReactElement {
  const standing = value >= goal ? t('quests.ready') : t('quests.outOf', { value, goal })
  return (
    <Row icon="flag" title={title} subtitle={joinFacts(t('quests.quest'), standing)}>
      <ProgressBar label={title} value={value} goal={goal} />
    </Row>
  )
}

/** What an action did for quests and achievements. The achievements share a row, since several often come at once. */
export function ProgressNotes({ notes }: { notes: ProgressNote[] }): ReactNode {
  const quests = notes.filter((note) => note.kind === 'quest')
  const reached = notes.filter((note) => note.kind === 'achievement')
  const names = reached.map((note) => note.titles?.[currentLanguage()] ?? note.title)
  return (
    <>
      {quests.map((note) => (
        <QuestNote key={note.id} note={note} />
      ))}
      {reached.length > 0 && (
        <Row
          icon="award"
          title={t('achievements.reached', { count: reached.length })}
          subtitle={joinFacts(...names)}
        />
      )}
    </>
  )
}
