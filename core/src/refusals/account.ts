export const accountRefusals = {
  'email-invalid': [400, 'Enter a valid e-mail address.'],
  'code-incorrect': [401, 'Code incorrect.'],
  'code-expired': [401, 'That code has expired. Send a new one.'],
  'sign-in-locked': [429, 'Too many wrong codes. Sign-in is locked for {{minutes}} min.'],
  'resend-too-soon': [429, 'You can ask for a new code in {{seconds}} s.'],
  'mail-failed': [424, 'We could not send the e-mail. Check the address and try again.'],
  'handle-length': [400, 'A handle has 3 to 20 characters.'],
  'handle-characters': [400, 'Use only letters, digits and _.'],
  'handle-taken': [409, 'That handle is taken.'],
} as const
