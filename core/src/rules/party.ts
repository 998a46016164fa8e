import { DAY_MS } from './dates'

export const PARTY = { maxMembers: 10, codeLength: 8, feedKeptMs: 90 * DAY_MS } as const

export const REACTIONS = ['🎉', '🔥', '👏', '👍', '❤️'] as const
export type Emoji = (typeof REACTIONS)[number]

export interface Reaction {
  userId: string
  emoji: Emoji
}

/** A member has one reaction to an event: a new one replaces it, and null takes it back. */
export function withReaction(reactions: Reaction[], userId: string, emoji: Emoji | null): Reaction[] {
  const others = reactions.filter((reaction) => reaction.userId !== userId)
  return emoji ? [...others, { userId, emoji }] : others
}
