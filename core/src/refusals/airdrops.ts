export const airdropsRefusals = {} as const
