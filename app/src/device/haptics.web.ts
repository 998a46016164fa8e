/** Browsers log an error for a vibration that no tap led to, as when a stamp lands. */
export function haptic(): void {}
