import { hash, randomBytes, randomInt } from 'node:crypto'
import { V7Generator } from 'uuidv7'

// `randomInt` draws from a pool, where the `uuid` package asks OpenSSL anew for every id.
const ids = new V7Generator({ nextUint32: () => randomInt(2 ** 32) })

/** Ids sort by when they were made, so lists can be paged by id. */
export function newId(): string {
  return ids.generate().toString()
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url')
}

export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url')
}
