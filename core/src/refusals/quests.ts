export const questsRefusals = {} as const
