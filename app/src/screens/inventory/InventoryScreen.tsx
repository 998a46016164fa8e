import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { LIMITS } from '@stamp/core/rules/limits'
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, ChipRow, EmptyState, IconButton, List, Screen, SearchField } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'
import { makeStyles } from '../../theme'
import { ProfileCodeButton } from '../till/ProfileCodeButton'
import { FilterDialog } from './FilterDialog'
import { InventoryLine } from './InventoryLine'
import { useSeenOnLeaving } from './new-marks'
import { PowerUpPills } from './PowerUpPills'
import { hasAny, type Filters } from './query'
import { useStacks } from './reads'
import { toLines } from './shelves'

const TYPING_PAUSE_MS = 150

/** The text once the typing has paused. */
function useSettled(text: string): string {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}

function Overview({ onShowExpiring }: { onShowExpiring: () => void }): ReactElement | null {
  const overview = useRead('GET /inventory/overview').data
  if (!overview) return null
  const { powerUps, expiringSoon: count } = overview
  return (
    <>
      <PowerUpPills powerUps={powerUps} />
      {count > 0 && (
        <Banner
          icon="clock"
          message={
            count < LIMITS.pageRows ? t('inventory.expiringSoon', { count }) : t('inventory.expiringMany')
          }
          action={{ label: t('inventory.show'), onPress: onShowExpiring }}
        />
      )}
    </>
  )
}

export function InventoryScreen(): ReactElement {
  const styles = useStyles()
  const [typed, setTyped] = useState('')
  const [type, setType] = useState<ItemType>()
  const [filters, setFilters] = useState<Filters>({})
  const [filtering, setFiltering] = useState(false)
  const search = useSettled(typed).trim().slice(0, LIMITS.name) || undefined
  // The chip answers first, and the list follows.
  const query = useDeferredValue(useMemo(() => ({ ...filters, type, search }), [filters, type, search]))
  const stacks = useStacks(query)
  const lines = useMemo(() => toLines(stacks.items), [stacks.items])
  useSeenOnLeaving(stacks.items)

  function clear(): void {
    setTyped('')
    setType(undefined)
    setFilters({})
  }

  const clearing = { label: t('inventory.filter.clear'), onPress: clear }
  const empty = hasAny(query) ? (
    <EmptyState
      icon="search"
      title={t('inventory.noMatch')}
      message={t('inventory.noMatchHint')}
      action={clearing}
    />
  ) : (
    <EmptyState
      icon="package"
      title={t('inventory.empty')}
      message={t('inventory.emptyHint')}
      action={{ label: t('inventory.findShops'), onPress: () => go.to('Map') }}
    />
  )
  const header = filters.only ? (
    <Banner
      icon="filter"
      message={t(`inventory.filter.${filters.only}`)}
      action={{ ...clearing, label: t('common.clear') }}
    />
  ) : (
    !hasAny(query) && <Overview onShowExpiring={() => setFilters({ only: 'expiring', sort: 'expiry' })} />
  )

  return (
    <Screen
      title={t('tab.Inventory')}
      scroll={false}
      action={
        <>
          <IconButton icon="archive" label={t('inventory.past.title')} onPress={() => go.to('PastItems')} />
          <ProfileCodeButton />
        </>
      }
    >
      <View style={styles.searchLine}>
        <View style={styles.search}>
          <SearchField label={t('inventory.search')} value={typed} onChange={setTyped} />
        </View>
        <IconButton
          icon="sliders"
          dot={hasAny(filters)}
          label={t(hasAny(filters) ? 'inventory.filter.titleOn' : 'inventory.filter.title')}
          onPress={() => setFiltering(true)}
        />
      </View>
      <ChipRow<ItemType | undefined>
        label={t('inventory.type')}
        options={[
          { value: undefined, label: t('common.all') },
          ...ITEM_TYPES.map((value) => ({ value, label: t(`itemTypes.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
      <List
        selection={JSON.stringify(query)}
        read={stacks}
        items={lines}
        keyOf={(line) => line.key}
        getItemType={(line) => line.kind}
        renderItem={(line) => <InventoryLine line={line} />}
        header={header}
        empty={empty}
      />
      {filtering && (
        <FilterDialog filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
}))
