export const minting = {} as const
