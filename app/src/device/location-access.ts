/** `approximate` is enough for the map but not for a check-in. `off` is the phone's own location switch. */
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'off'
