import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { TillSetup } from '@stamp/core/contract/till'
import type { ReactElement } from 'react'
import { Dialog, EmptyState, Loaded, ShowMore } from '../../components'
import { ItemRow } from '../../components/art'
import { t } from '../../i18n'
import { usePagedRead } from '../../state'

interface ItemChooserProps {
  setup: TillSetup
  onChoose: (item: ItemSummary) => void
  onClose: () => void
}

export function ItemChooser({ setup, onChoose, onClose }: ItemChooserProps): ReactElement {
  const read = usePagedRead('GET /till/items', { branchId: setup.branchId })
  return (
    <Dialog title={t('till.chooser.title')} onClose={onClose}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="gift" title={t('till.chooser.empty')} message={t('till.chooser.emptyHint')} />
          ) : (
            items.map((item) => (
              <ItemRow
                key={item.templateId}
                item={item}
                category={setup.category}
                subtitle={t(`itemType.${item.type}`)}
                onPress={() => onChoose(item)}
              />
            ))
          )
        }
      </Loaded>
      <ShowMore read={read} />
    </Dialog>
  )
}
