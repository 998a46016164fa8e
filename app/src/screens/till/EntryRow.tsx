import type { TillEntry } from '@stamp/core/contract/till'
import type { Category } from '@stamp/core/rules/merchants'
import { canStillUndo } from '@stamp/core/rules/till'
import type { ReactElement } from 'react'
import { Button, confirm, Row } from '../../components'
import { ItemArt } from '../../components/art'
import { formatDate, t } from '../../i18n'
import { act, toast } from '../../state'
import { entryText } from './texts'

interface EntryRowProps {
  entry: TillEntry
  now: Date
  category?: Category
  onUndone?: () => void
}

export function EntryRow({ entry, now, category, onUndone }: EntryRowProps): ReactElement {
  const { id, branchId, undoneAt } = entry
  const title = entryText(entry)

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

  const facts = [
    undoneAt && t('till.undo.done'),
    formatDate(entry.at, 'time'),
    entry.deviceLabel ?? t('till.owner'),
    entry.doubled && t('till.entry.doubled'),
  ]
  return (
    <Row
      leading={<ItemArt item={entry.item} size={32} category={category} outline={undoneAt !== null} />}
      title={title}
      tone={undoneAt ? 'muted' : undefined}
      subtitle={facts.filter(Boolean).join(' · ')}
      action={
        canStillUndo(entry, now) && (
          <Button
            small
            variant="quiet"
            label={t('till.undo.action')}
            spokenLabel={t('till.undo.spoken', { entry: title })}
            onPress={undo}
          />
        )
      }
    />
  )
}
