export const airdropsRefusals = {
  'airdrop-sent-today': [409, 'You have already sent an airdrop today. The next can go tomorrow.'],
  'airdrop-of-stamps': [400, 'Stamps are given only at the till. Choose another item.'],
  'airdrop-over-supply': [409, 'Only {{left}} of this item can still be given out.'],
  'airdrop-claimed': [409, 'You have already claimed this airdrop.'],
  'airdrop-ended': [409, 'This airdrop has ended.'],
  'share-with-self': [400, 'Choose a shop other than your own.'],
  'share-waiting': [409, 'This shop has not answered your last offer yet.'],
  'share-closed': [409, 'This offer is no longer open.'],
  'share-sender-busy': [409, 'That shop has already sent an airdrop today. Accept this offer tomorrow.'],
  'share-sender-short': [409, 'That shop cannot give out this item at the moment.'],
} as const
