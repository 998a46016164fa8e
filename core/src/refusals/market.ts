export const marketRefusals = {} as const
