import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'
import type { Stack } from '@stamp/core/contract/inventory'
import { leadingCard } from '@stamp/core/rules/inventory'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Pill, Section, useIsCramped } from '../../components'
import { ItemTile } from '../../components/art'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useNow } from '../../state'
import { makeStyles } from '../../theme'
import { stackCaption } from './captions'
import { markSeen } from './new-marks'
import { openItem } from './open-item'
import { TILES_PER_LINE, type Line } from './shelves'
import { StampBookRow } from './StampBookRow'

function StackTile({ stack }: { stack: Stack }): ReactElement {
  const now = useNow()
  function open(): void {
    markSeen([stack])
    openItem(stack)
  }
  return (
    <ItemTile
      item={stack}
      caption={stackCaption(stack, now)}
      count={stack.count}
      isNew={stack.isNew}
      onPress={open}
    />
  )
}

/** One changed stack, or the server's answer after the wallet's, lays every line out anew. */
function holdsTheSame(before: { line: Line }, after: { line: Line }): boolean {
  return copyWithStructuralSharing(before.line, after.line) === before.line
}

export const InventoryLine = memo(function InventoryLine({ line }: { line: Line }): ReactElement {
  const styles = useStyles()
  const isCramped = useIsCramped()
  switch (line.kind) {
    case 'heading': {
      const album = (
        <Pill
          icon="book-open"
          label={t('inventory.album.title')}
          onPress={() => go.to('Album', { merchantId: line.firstShopId })}
        />
      )
      return <Section title={t(`itemTypes.${line.type}`)} action={line.type === 'collectible' && album} />
    }
    case 'card': {
      const { book, stacks } = line
      return (
        <StampBookRow
          book={book}
          card={leadingCard(book.cards, book.stamps)}
          title={book.shop.name}
          isNew={stacks.some((stack) => stack.isNew)}
          onPress={() => {
            markSeen(stacks)
            go.to('StampCard', { merchantId: book.shop.id })
          }}
        />
      )
    }
    case 'tiles':
      // Keyed by place, so that the list can reuse a line for other stacks.
      return (
        <View style={[styles.tiles, !isCramped && styles.pair]}>
          {Array.from({ length: isCramped ? line.stacks.length : TILES_PER_LINE }, (_, place) => (
            <View key={place} style={[styles.place, !isCramped && styles.half]}>
              {line.stacks[place] && <StackTile stack={line.stacks[place]} />}
            </View>
          ))}
        </View>
      )
  }
}, holdsTheSame)

const useStyles = makeStyles(({ space }) => ({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  tiles: { gap: space.md, paddingBottom: space.xs },
  place: { flexDirection: 'row' },
}))
