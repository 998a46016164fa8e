export const inventoryRefusals = {} as const
