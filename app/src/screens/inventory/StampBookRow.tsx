import type { Card, StampBook } from '@stamp/core/contract/inventory'
import type { ReactElement } from 'react'
import { ProgressBar, Row, Text } from '../../components'
import { StampSeal } from '../../components/art'
import { itemName, t } from '../../i18n'
import type { PressHandler } from '../../components/usePress'

interface StampBookRowProps {
  book: StampBook
  /** Without one, the row shows only the balance. */
  card: Card | undefined
  title: string
  isNew?: boolean
  onPress: PressHandler
}

export function progressText(stamps: number, card: Card | undefined): string {
  if (!card) return t('inventory.card.stamps', { count: stamps })
  const reward = itemName(card.reward)
  const required = card.stampsRequired
  if (stamps >= required) return t('inventory.card.ready', { reward })
  return t('inventory.card.toGo', { stamps, required, reward, count: required - stamps })
}

export function StampBookRow({ book, card, title, isNew, onPress }: StampBookRowProps): ReactElement {
  const { shop, stamps } = book
  const newMark = (
    <Text variant="tag" tone="accent">
      {t('inventory.new')}
    </Text>
  )
  return (
    <Row
      leading={<StampSeal size={44} category={shop.category} />}
      title={title}
      subtitle={progressText(stamps, card)}
      highlighted={card && stamps >= card.stampsRequired}
      trailing={isNew ? newMark : undefined}
      onPress={onPress}
    >
      {card && (
        <ProgressBar
          value={stamps}
          goal={card.stampsRequired}
          label={t('inventory.card.progress', { stamps, required: card.stampsRequired })}
        />
      )}
    </Row>
  )
}
