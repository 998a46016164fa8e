import type { ReactElement } from 'react'
import { Loaded, Section } from '../../components'
import { formatDate, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useStampBook } from './reads'
import { StampBookRow } from './StampBookRow'

/** A shop's stamp cards, with how far the player is on each. */
export function MerchantCards({ merchantId }: { merchantId: string }): ReactElement {
  const read = useStampBook(merchantId)
  return (
    <Loaded inline read={read}>
      {(book) =>
        book.cards.length > 0 && (
          <Section title={t('inventory.card.section')}>
            {book.cards.map((card) => (
              <StampBookRow
                key={card.id}
                book={book}
                card={card}
                title={[
                  t('inventory.card.stamps', { count: card.stampsRequired }),
                  ...(card.endsAt
                    ? [t('inventory.card.until', { date: formatDate(card.endsAt, 'day') })]
                    : []),
                ].join(' · ')}
                onPress={() => go.to('StampCard', { merchantId, cardId: card.id })}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  )
}
