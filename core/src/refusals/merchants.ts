export const merchantsRefusals = {
  'shop-exists': [409, 'This account already has a shop.'],
  'branch-limit': [403, 'Upgrade plan: your plan has room for no more branches (limit {{limit}}).'],
} as const
