// Pinned at 1.5.0, which ships no types: 1.6.0 does, but crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, or returns false when another holder has it. */
  export function tryLock(fd: number): boolean
}
