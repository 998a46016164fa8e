export const merchantsRefusals = {} as const
