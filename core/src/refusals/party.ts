export const partyRefusals = {
  'invite-unknown': [404, 'No party has that code. Check it and try again.'],
  'party-full': [409, 'That party is full: it has {{max}} members.'],
  'already-in-party': [409, 'You are already in a party. Leave it first.'],
  'no-party': [409, 'You are not in a party.'],
  'not-fellow-member': [403, 'That player is not a fellow member of your party.'],
} as const
