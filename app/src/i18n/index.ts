export { formatDate, formatDistance, formatDuration, formatRelative, joinFacts } from './format'
export { itemDescription, itemName, rankName, zonePlace } from './names'
export { applyLanguage, currentLanguage, formatNumber, refusalText, t, type TextKey } from './translate'
