import type { ReactElement } from 'react'
import { Loaded, Row, Section } from '../../components'
import { formatDate, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'
import { albumProgress } from './captions'
import { useStampBook } from './reads'
import { StampBookRow } from './StampBookRow'

/** A shop's stamp cards and album, with how far the player is, for the shop's page. */
export function MerchantCards({ merchantId }: { merchantId: string }): ReactElement {
  const read = useStampBook(merchantId)
  const album = useRead('GET /album', { merchantId, limit: 1 }).data
  return (
    <>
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
      {album && album.total > 0 && (
        <Row
          icon="book-open"
          title={t('inventory.album.title')}
          subtitle={albumProgress(album)}
          onPress={() => go.to('Album', { merchantId })}
        />
      )}
    </>
  )
}
