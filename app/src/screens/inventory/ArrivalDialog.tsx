import type { Stack } from '@stamp/core/contract/inventory'
import { leadingCard } from '@stamp/core/rules/inventory'
import type { ReactElement } from 'react'
import { Button, Dialog, Text } from '../../components'
import { formatNumber, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { CheckInOffer } from '../check-in/CheckInOffer'
import { issuerName } from './captions'
import { openItem } from './open-item'
import { Spotlight } from './RewardDialog'
import { progressText } from './StampBookRow'
import { StampCardFace } from './StampCardFace'

export interface Arrival {
  id: string
  /** The stack that the new units joined. */
  stack: Stack
  count: number
}

export function ArrivalDialog({
  arrival: { id, stack, count },
  onClose,
}: {
  arrival: Arrival
  onClose: () => void
}): ReactElement {
  const book = stack.stampBook
  const card = book && leadingCard(book.cards, book.stamps)
  const isFull = card !== undefined && book !== undefined && book.stamps >= card.stampsRequired

  function open(): void {
    onClose()
    if (book) go.to('StampCard', { merchantId: book.shop.id })
    else openItem(stack)
  }

  return (
    <Dialog
      title={book ? t('inventory.card.landed', { count }) : t('inventory.story.till')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isFull ? 'primary' : 'outline'}
            label={t(book ? 'inventory.item.seeCard' : 'inventory.item.seeItem')}
            onPress={open}
          />
          <Button variant="quiet" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {card ? (
        <>
          <StampCardFace
            key={id}
            shop={book.shop}
            stamps={book.stamps}
            stampsRequired={card.stampsRequired}
            landing={count}
          />
          <Text variant="strong" center aria-live="polite">
            {progressText(book.stamps, card)}
          </Text>
        </>
      ) : (
        <Spotlight
          key={id}
          item={stack}
          caption={joinFacts(
            count > 1 ? `×${formatNumber(count)}` : null,
            stack.note ?? t('inventory.reward.from', { shop: issuerName(stack) }),
          )}
        />
      )}
      {stack.merchantId !== null && <CheckInOffer merchantId={stack.merchantId} onDone={onClose} />}
    </Dialog>
  )
}
