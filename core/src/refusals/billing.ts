export const billingRefusals = {
  'purchases-not-set-up': [409, 'Purchases are not set up on this server.'],
  'receipt-invalid': [400, 'The store did not confirm this purchase.'],
  'receipt-used': [409, 'This purchase belongs to another account.'],
  'purchase-needs-shop': [409, 'Set up your shop before buying a plan or a quota pack.'],
  'store-unreachable': [503, 'The store did not answer. Your purchase is kept and will be sent again.'],
} as const
