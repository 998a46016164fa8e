import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { useState, type ReactElement } from 'react'
import { ChipRow, EmptyState, List, Screen } from '../../components'
import { ItemRow } from '../../components/art'
import { formatNumber, t } from '../../i18n'
import { usePagedRead } from '../../state'
import { unitFacts } from './ItemHeading'

interface TypeChipsProps {
  value: ItemType | undefined
  onChange: (type: ItemType | undefined) => void
}

export function TypeChips(props: TypeChipsProps): ReactElement {
  const types = ITEM_TYPES.map((value) => ({ value, label: t(`itemTypes.${value}`) }))
  return (
    <ChipRow
      {...props}
      label={t('market.type')}
      options={[{ value: undefined, label: t('common.all') }, ...types]}
    />
  )
}

interface ItemChooserProps {
  title: string
  onChoose: (itemId: string) => void
}

/** The player's unlisted items. One that cannot change hands is shown with the reason. */
export function ItemChooser({ title, onChoose }: ItemChooserProps): ReactElement {
  const [type, setType] = useState<ItemType>()
  const read = usePagedRead('GET /inventory', { type })
  return (
    <Screen title={title} scroll={false}>
      <List
        read={read}
        items={read.items.filter((stack) => stack.state === 'owned')}
        keyOf={(stack) => stack.id}
        header={<TypeChips value={type} onChange={setType} />}
        empty={
          <EmptyState icon="package" title={t('market.nothingHeld')} message={t('market.nothingHeldHint')} />
        }
        renderItem={(stack) => (
          <ItemRow
            item={stack}
            subtitle={stack.transferable ? unitFacts(stack).join(' · ') : t('market.staysWithYou')}
            value={stack.count > 1 ? `×${formatNumber(stack.count)}` : undefined}
            onPress={stack.transferable ? () => onChoose(stack.id) : undefined}
            disabled={!stack.transferable}
          />
        )}
      />
    </Screen>
  )
}
