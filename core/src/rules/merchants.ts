/** Chooses the icon of a shop that has no logo. */
export const CATEGORIES = ['cafe', 'food', 'bar', 'books', 'beauty', 'fitness', 'music', 'shop'] as const
export type Category = (typeof CATEGORIES)[number]
