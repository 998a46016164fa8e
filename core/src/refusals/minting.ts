export const mintingRefusals = {} as const
