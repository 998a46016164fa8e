/** Phones scan with the system's own detector, which needs no preparing. */
export function prepareLiveScanner(): void {}
