export const drawsRefusals = {
  'odds-changed': [409, 'The odds have changed. Nothing was charged. Look at the new odds and try again.'],
  'nothing-to-win': [409, 'There is nothing left for you to win here. Nothing was charged.'],
  'machine-paused': [409, 'The shop has paused this machine. Your stamps are safe.'],
} as const
