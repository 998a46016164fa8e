export const marketRefusals = {
  'listing-closed': [409, 'This listing is no longer available.'],
  'listing-sold': [409, 'This item has already been sold.'],
  'own-listing': [409, 'You cannot buy your own listing.'],
  'rank-too-low': [403, 'Reach rank {{minRank}} to buy this item.'],
  'gold-owed': [409, 'A refund left your gold below zero. Top it up to buy in the market again.'],
} as const
