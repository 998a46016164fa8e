export const analyticsRefusals = {} as const
