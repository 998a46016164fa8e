import { z } from 'zod'
import { LIMITS } from '../rules/limits'
import { isTimeZone } from '../rules/zones'

export const nothing = z.object({})
export const id = z.guid().toLowerCase()
export const byId = z.object({ id })

/** Text as people type it: trimmed, in one Unicode form, and storable by PostgreSQL. */
export function text(max: number, min = 0): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(min)
    .max(max)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'it has a character that is not text')
}

export const name = text(LIMITS.name, 1).overwrite((value) => value.replace(/\s+/g, ' '))
export const description = text(LIMITS.description)
export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)
export const timeZone = z.string().refine(isTimeZone, 'use an IANA zone name such as Europe/Lisbon')

/** An ISO time and a `YYYY-MM-DD` date in an answer. The server wrote them, so they need no check. */
export const instant = z.string().meta({ format: 'date-time' })
export const localDate = z.string().meta({ format: 'date' })

/** A number in a query, where it arrives as text. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1)])
    .transform(Number)
    .pipe(schema)
}

/** Spread into the input of a paged list. `cursor` is the `next` of the page before. */
export const paging = {
  cursor: z.string().max(400).optional(),
  limit: queryNumber(z.int().min(1).max(LIMITS.pageRows)).default(50),
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().optional() })
}
