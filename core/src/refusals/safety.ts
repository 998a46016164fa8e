export const safetyRefusals = {
  'target-is-own': [409, 'You cannot block or report yourself or your own shop.'],
  'reason-needed': [400, 'Say what is wrong.'],
  'platform-item': [409, 'This item comes with the game, so there is no shop to report.'],
  'moderator-protected': [409, 'A moderator cannot be suspended. Take the role away first.'],
} as const
