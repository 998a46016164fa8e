import { runCommand } from '../../command/run'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { browse, itemSale, listingDetail, myListings } from './listings'
import { buy, cancel, cancelAllOfDeleted, cancelExpired, list } from './trade'

export const market: Feature = {
  handlers: {
    'GET /listings': browse,
    'GET /me/listings': myListings,
    'GET /listings/:id': listingDetail,
    'GET /items/:id/sale': itemSale,
    'POST /listings': list,
    'POST /listings/:id/buy': buy,
    'POST /listings/:id/cancel': cancel,
  },
  constraints: { listings_one_per_item: 'item-listed' },
  onAccountDeleted: cancelAllOfDeleted,
  async sweep(services, now) {
    const sellers = await services.db.rows<{ sellerId: string }>(
      sql`SELECT DISTINCT seller_id FROM listings WHERE state = 'open' AND expires_at <= ${now}`,
    )
    for (const { sellerId } of sellers) await runCommand(services, (tx) => cancelExpired(tx, sellerId))
  },
  audit: {
    "An open listing's item is not its seller's, or is not listed": sql`
      SELECT l.id FROM listings l JOIN items i ON i.id = l.item_id
      WHERE l.state = 'open' AND (i.owner_id <> l.seller_id OR i.state NOT IN ('listed', 'expired'))`,
    'A listed item has no open listing': sql`
      SELECT i.id FROM items i WHERE i.state = 'listed'
        AND NOT EXISTS (SELECT FROM listings l WHERE l.item_id = i.id AND l.state = 'open')`,
    "A trade's ledger entries differ from its price and fee": sql`
      SELECT coalesce(l.id, paid.command_id) AS id
      FROM (SELECT * FROM listings WHERE state = 'sold') l FULL JOIN (
        SELECT command_id, min(asset) AS asset, -min(amount) AS price, -sum(amount) AS fee FROM ledger
        WHERE reason = 'trade' AND asset <> 'item' GROUP BY command_id) paid ON paid.command_id = l.command_id
      WHERE (l.currency, l.price, l.fee) IS DISTINCT FROM (paid.asset, paid.price, paid.fee)`,
  },
}
