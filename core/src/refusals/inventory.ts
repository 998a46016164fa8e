export const inventoryRefusals = {
  'card-ended': [409, 'This card has ended. Your stamps are still yours.'],
  'shop-not-trading': [409, 'This shop is closed. You keep what you hold.'],
  'offer-ended': [409, 'This item is no longer on offer.'],
  'offer-claimed': [409, 'You have already claimed this offer.'],
  'offer-needs-check-in': [409, 'Check in at this shop first, then claim it.'],
  'offer-paused': [409, 'This shop has paused its offers. Try again another day.'],
} as const
