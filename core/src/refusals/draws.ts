export const drawsRefusals = {} as const
