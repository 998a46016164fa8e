export const checkInRefusals = {} as const
