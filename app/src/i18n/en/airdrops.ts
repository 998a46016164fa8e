export const airdrops = {} as const
