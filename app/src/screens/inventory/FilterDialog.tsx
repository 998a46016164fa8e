import { INVENTORY_SORTS } from '@stamp/core/rules/inventory'
import { RARITIES } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { Button, ChipRow, Dialog, Text, type Option } from '../../components'
import { t } from '../../i18n'
import { usePagedRead } from '../../state'
import { hasAny, type Filters } from './query'
import { useWallet } from './wallet'

interface ChoiceProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <>
      <Text variant="strong">{props.label}</Text>
      <ChipRow wrap {...props} />
    </>
  )
}

interface FilterDialogProps {
  filters: Filters
  onChange: (filters: Filters) => void
  onClose: () => void
}

export function FilterDialog({ filters, onChange, onClose }: FilterDialogProps): ReactElement {
  const shops = usePagedRead('GET /inventory/shops', { limit: 20 })
  const wallet = useWallet() ?? []
  const shopNames = new Map([
    ...wallet.flatMap(({ merchantId, merchantName }) =>
      merchantId && merchantName ? [[merchantId, merchantName] as const] : [],
    ),
    ...shops.items.map(({ id, name }) => [id, name] as const),
  ])
  const shopOptions = [...shopNames]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label))
  const all = { value: undefined, label: t('common.all') }
  const change = (changes: Filters): void => onChange({ ...filters, ...changes })

  return (
    <Dialog
      title={t('inventory.filter.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          {hasAny(filters) && (
            <Button variant="quiet" label={t('inventory.filter.clear')} onPress={() => onChange({})} />
          )}
        </>
      }
    >
      <Choice
        label={t('inventory.filter.sort')}
        options={INVENTORY_SORTS.map((sort) => ({ value: sort, label: t(`inventory.sort.${sort}`) }))}
        value={filters.sort ?? 'newest'}
        onChange={(sort) => change({ sort: sort === 'newest' ? undefined : sort })}
      />
      <Choice<Filters['only']>
        label={t('inventory.filter.only')}
        options={[
          all,
          ...(['expiring', 'listed'] as const).map((only) => ({
            value: only,
            label: t(`inventory.filter.${only}`),
          })),
        ]}
        value={filters.only}
        onChange={(only) => change({ only })}
      />
      <Choice<Filters['rarity']>
        label={t('inventory.filter.rarity')}
        options={[all, ...RARITIES.map((rarity) => ({ value: rarity, label: t(`rarity.${rarity}`) }))]}
        value={filters.rarity}
        onChange={(rarity) => change({ rarity })}
      />
      {shopOptions.length > 0 && (
        <Choice<Filters['merchantId']>
          label={t('inventory.filter.shop')}
          options={[all, ...shopOptions]}
          value={filters.merchantId}
          onChange={(merchantId) => change({ merchantId })}
        />
      )}
      {shops.hasMore && (
        <Button variant="quiet" label={t('inventory.filter.moreShops')} onPress={shops.loadMore} />
      )}
    </Dialog>
  )
}
