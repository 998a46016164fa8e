export const partyRefusals = {} as const
