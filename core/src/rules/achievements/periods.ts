export const PERIODS = ['daily', 'weekly', 'milestone', 'seasonal'] as const
export type Period = (typeof PERIODS)[number]
