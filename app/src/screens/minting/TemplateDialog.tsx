import type { ItemTemplate } from '@stamp/core/contract/minting'
import { LIMITS } from '@stamp/core/rules/limits'
import type { ReactElement } from 'react'
import { Button, Dialog, EmptyState, Loaded, ShowMore } from '../../components'
import { ItemRow } from '../../components/art'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, usePagedRead } from '../../state'
import { templateLine } from './facts'

interface TemplateDialogProps {
  title: string
  accepts?: (template: ItemTemplate) => boolean
  onPick: (template: ItemTemplate) => void
  onClose: () => void
}

/** Lists the signed-in owner's items that are still given out, to choose one. */
export function TemplateDialog({ title, accepts, onPick, onClose }: TemplateDialogProps): ReactElement {
  const { merchantId } = useMe()
  const list = usePagedRead(
    'GET /merchants/:id/templates',
    merchantId ? { id: merchantId, status: 'current', limit: LIMITS.pageRows } : null,
  )
  const fitting = list.items.filter((template) => template.unitsLeft !== 0 && (accepts?.(template) ?? true))

  function pick(template: ItemTemplate): void {
    onClose()
    onPick(template)
  }

  function mintAnother(): void {
    onClose()
    go.to('Minter', { type: 'coupon' })
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button variant="outline" icon="plus" label={t('minting.items.mint')} onPress={mintAnother} />}
    >
      <Loaded read={list} inline>
        {() =>
          fitting.length === 0 && !list.hasMore ? (
            <EmptyState
              icon="package"
              title={t('minting.picker.none')}
              message={t('minting.picker.noneHint')}
            />
          ) : (
            fitting.map((template) => (
              <ItemRow
                key={template.id}
                item={template}
                subtitle={templateLine(template)}
                onPress={() => pick(template)}
              />
            ))
          )
        }
      </Loaded>
      <ShowMore read={list} />
    </Dialog>
  )
}
