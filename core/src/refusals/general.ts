export const generalRefusals = {
  'invalid-input': [400, 'Check {{field}}: {{reason}}'],
  'malformed-request': [400, 'The request could not be read.'],
  'signed-out': [401, 'Sign in to continue.'],
  'not-allowed': [403, 'You are not allowed to do that.'],
  suspended: [403, 'This account is suspended.'],
  'not-found': [404, 'That could not be found.'],
  'key-reused': [409, 'That Idempotency-Key was already used for a different request.'],
  'too-large': [413, 'That is too large. The limit is {{limit}}.'],
  'too-many-requests': [429, 'Too many tries. Wait {{seconds}} s and try again.'],
  'server-error': [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The server is busy. Try again in a moment.'],
} as const
