export const achievementsRefusals = {} as const
