export const tillRefusals = {} as const
