import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useDeferredValue, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Read } from '../state'
import { makeStyles, useTheme } from '../theme'
import { useBottomClearance } from './insets'
import { Spinner, StaleNote, Unloaded } from './Loaded'
import { useIsCramped } from './room'
import { usePullToRefresh } from './usePullToRefresh'

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  /** A paged read loads its next page as the end comes near. */
  read: Read<unknown> & { hasMore?: boolean; loadMore?: () => void }
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderItem: (item: Item) => ReactElement
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode
  empty: ReactNode
  columns?: 1 | 2
  /** Names what the rows were chosen by. Another selection starts at its top. */
  selection?: string
}

const NO_ROWS: never[] = []

/** A long list with every state of its read. It fills a `Screen` that has `scroll={false}`. */
export function List<Item>({
  read,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  columns = 1,
  selection,
  ...rest
}: ListProps<Item>): ReactElement {
  const styles = useStyles()
  const { space } = useTheme()
  const paddingBottom = useBottomClearance()
  const refreshControl = usePullToRefresh(read.refetch)
  const isCramped = useIsCramped()
  const overhang = columns === 2 ? space.md / 2 : 0
  // Rows that are already known are the slow part of opening a screen, so the rest of it answers the tap first.
  const isOpening = useDeferredValue(false, true) && items.length > 0
  const list = useRef<FlashListRef<Item>>(null)
  useLayoutEffect(() => {
    if (selection !== undefined) list.current?.scrollToTop({ animated: false })
  }, [selection])
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={isOpening ? NO_ROWS : items}
        keyExtractor={keyOf}
        numColumns={isCramped ? 1 : columns}
        renderItem={({ item }) => (
          <View style={columns === 2 ? styles.cell : styles.row}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          <View style={[styles.header, { paddingHorizontal: overhang }]}>
            {header}
            <StaleNote read={read} />
            <View />
          </View>
        }
        ListEmptyComponent={
          <View>
            {read.data === undefined ? <Unloaded read={read} /> : !read.hasMore && !isOpening && empty}
          </View>
        }
        ListFooterComponent={read.hasMore && !read.error ? <Spinner /> : null}
        onEndReached={isOpening ? undefined : read.loadMore}
        refreshControl={refreshControl}
        // New rows arrive at the top, and should be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: space.lg - overhang, paddingBottom }}
        {...rest}
      />
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  list: { flex: 1, marginHorizontal: -space.lg },
  header: { gap: space.md },
  row: { paddingBottom: space.sm },
  cell: { flex: 1, flexDirection: 'row', paddingHorizontal: space.md / 2, paddingBottom: space.md },
}))
