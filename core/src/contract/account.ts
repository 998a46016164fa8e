import { z } from 'zod'
import { cleanSignInCode, LANGUAGES, ROLES, SIGN_IN, THEMES } from '../rules/account'
import { instant, localDate, nothing, timeZone } from './fields'
import type { RouteTable } from './route'

export const user = z.object({
  id: z.string(),
  email: z.string(),
  handle: z.string(),
  roles: z.array(z.enum(ROLES)),
  xp: z.int(),
  rankIndex: z.int(),
  silver: z.int(),
  gold: z.int(),
  streakDays: z.int(),
  lastCheckInDate: localDate.nullable(),
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGES),
  timeZone: z.string(),
  createdAt: instant,
  status: z.enum(['active', 'suspended']),
  dailyCheckIns: z.int(),
  questSlots: z.int(),
  marketTier: z.int(),
  /** False until the user has confirmed a handle and a role. */
  onboarded: z.boolean(),
  merchantId: z.string().nullable(),
  partyId: z.string().nullable(),
})
export type User = z.infer<typeof user>

const email = z.string().max(1000)
const language = z.enum(LANGUAGES)

export const accountRoutes = {
  'POST /auth/code': {
    summary: 'Send a sign-in code. Known and unknown addresses get the same answer.',
    access: 'anyone',
    input: z.object({ email, language: language.optional() }),
    output: z.object({ resendAfterSeconds: z.int() }),
  },
  'POST /auth/verify': {
    summary: 'Trade a sign-in code for a session token, creating the account on first use.',
    access: 'anyone',
    secret: true,
    input: z.object({
      email,
      code: z.string().max(100).overwrite(cleanSignInCode).length(SIGN_IN.codeDigits),
      timeZone: timeZone.optional(),
      language: language.optional(),
      theme: z.enum(THEMES).optional(),
    }),
    output: z.object({ token: z.string(), user }),
  },
  'POST /auth/sign-out': {
    summary: 'End this session.',
    access: 'user',
    input: nothing,
    output: nothing,
  },
  'GET /me': {
    summary: 'The signed-in user, with the perks of their rank.',
    access: 'user',
    input: nothing,
    output: user,
  },
  'PATCH /me': {
    summary: 'Change the handle, theme, language or merchant mode.',
    access: 'user',
    input: z.object({
      handle: z.string().max(200).optional(),
      theme: z.enum(THEMES).optional(),
      language: language.optional(),
      merchantMode: z.boolean().optional(),
      onboarded: z.literal(true).optional(),
    }),
    output: user,
  },
} satisfies RouteTable
