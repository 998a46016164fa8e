export const achievementsRefusals = {
  'achievement-not-ready': [409, 'There is nothing to claim for this achievement.'],
} as const
