export const economyRefusals = {
  'not-enough-gold': [409, 'You need {{missing}} more gold.'],
  'not-enough-silver': [
    409,
    'You need {{missing}} more silver. Earn it from streaks, achievements and sales.',
  ],
  'not-enough-stamps': [409, 'Not enough stamps: {{missing}} more needed.'],
  'item-not-found': [404, 'That item is not in your inventory.'],
  'item-listed': [409, 'This item is listed in the market. Cancel the listing first.'],
  'already-used': [409, 'Already used'],
  expired: [409, 'Expired'],
  'wrong-item-type': [409, 'This kind of item cannot be used that way.'],
  'not-transferable': [409, 'This item stays with the player who received it.'],
  'already-held': [409, 'A player can hold only one of these.'],
  'sold-out': [409, 'None of these are left.'],
  'item-retired': [409, 'This item is no longer given out.'],
  'quota-spent': [403, 'Upgrade plan: this needs {{needed}} of your mint quota, and {{left}} is left.'],
} as const
