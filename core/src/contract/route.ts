import type { z } from 'zod'

/**
 * Who may call a route.
 * - `owner`: the user who owns the merchant named by `:id`.
 * - `till`: the owner of the branch named by `branchId`, or a device paired with that branch.
 */
export type Access = 'anyone' | 'user' | 'owner' | 'till' | 'device' | 'moderator'

export interface Route {
  summary: string
  access: Access
  /** Path parameters together with the query (GET) or the JSON body, as one object. */
  input: z.ZodObject
  /** Also an allow-list: the server drops every field that is not named here. */
  output: z.ZodType
  /** The body is a picture's bytes rather than JSON; other input then comes from the query. */
  takesPicture?: true
  /** The answer holds a credential, so it is never stored for an `Idempotency-Key` to replay. */
  secret?: true
}

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE'
export type RouteTable = Record<`${Method} /${string}`, Route>
