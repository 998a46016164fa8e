import type { TillEntry } from '@stamp/core/contract/till'
import type { Category } from '@stamp/core/rules/merchants'
import { canStillUndo } from '@stamp/core/rules/till'
import type { ReactElement } from 'react'
import { Button, confirm, IconButton, Row } from '../../components'
import { ItemArt } from '../../components/art'
import { useColumnWidth } from '../../components/room'
import { useFontScale } from '../../device/text-size'
import { formatDate, joinFacts, t } from '../../i18n'
import { act, toast } from '../../state'
import { entryText } from './texts'

/** In a narrower column, the word "Undo" would crowd out the entry. */
const ROOM_FOR_WORD = 350

interface EntryRowProps {
  entry: TillEntry
  now: Date
  category?: Category
  onUndone?: () => void
}

export function EntryRow({ entry, now, category, onUndone }: EntryRowProps): ReactElement {
  const { id, branchId, undoneAt } = entry
  const title = entryText(entry)
  const hasRoom = useColumnWidth() / useFontScale() >= ROOM_FOR_WORD

  async function undo(): Promise<void> {
    const question = {
      title: t('till.undo.title'),
      message: t(`till.undo.${entry.kind}`, { entry: title }),
      confirmLabel: t('till.undo.action'),
    }
    if (!(await confirm(question)) || !(await act('POST /till/entries/:id/undo', { id, branchId })).ok) return
    toast(t('till.undo.done'))
    onUndone?.()
  }

  const facts = joinFacts(
    undoneAt ? t('till.undo.done') : entry.kind === 'redemption' && t('till.done.redemption'),
    formatDate(entry.at, 'time'),
    entry.deviceLabel ?? t('till.owner'),
    entry.doubled && t('till.entry.doubled'),
  )
  const spoken = t('till.undo.spoken', { entry: title })
  const undoButton = hasRoom ? (
    <Button small variant="quiet" label={t('till.undo.action')} spokenLabel={spoken} onPress={undo} />
  ) : (
    <IconButton icon="rotate-ccw" label={spoken} onPress={undo} />
  )
  return (
    <Row
      leading={<ItemArt item={entry.item} size={32} category={category} outline={undoneAt !== null} />}
      title={title}
      tone={undoneAt ? 'muted' : undefined}
      subtitle={facts}
      action={canStillUndo(entry, now) && undoButton}
    />
  )
}
