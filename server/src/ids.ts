import { hash, randomBytes } from 'node:crypto'
import { v7 } from 'uuid'

/** Ids sort by when they were made, so lists can be paged by id. */
export function newId(): string {
  return v7()
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url')
}

export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url')
}
