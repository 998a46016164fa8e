/** Crockford's base 32: no I, L, O or U, so a code survives being read aloud. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const CODE_PREFIX = 'RG'
export const CODE_BODY_LENGTH = 8
export const CODE_PATTERN = /^RG[A-Z0-9]{8}$/

/** A whole number from 0 up to, but not including, `below`. */
export type RandomInt = (below: number) => number

export function randomCharacters(length: number, randomInt: RandomInt): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('')
}

export function newCode(randomInt: RandomInt): string {
  return CODE_PREFIX + randomCharacters(CODE_BODY_LENGTH, randomInt)
}

/** Cleans any code of ours as people type it: case, spaces, dashes and look-alike letters. */
export function cleanCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
}

/** `RG70K1M4TX` as `RG 70K1 M4TX`. */
export function spacedCode(code: string): string {
  return [code.slice(0, 2), code.slice(2, 6), code.slice(6)].join(' ')
}
