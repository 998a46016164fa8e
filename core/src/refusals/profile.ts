export const profileRefusals = {} as const
