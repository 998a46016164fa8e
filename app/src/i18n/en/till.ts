export const till = { newItem: 'New' } as const
