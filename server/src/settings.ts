import { z } from 'zod'
import { SetupError } from './setup-error'

const LOOPBACK = '127.0.0.1'

function urlSetting(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional()
}

export const postgresUrlSetting = urlSetting(/^postgres(ql)?$/, 'postgres://user:password@localhost/stamps')

const PORT_HINT = 'must be a number from 0 to 65535'

/** What both the real server and the stand-in read. */
export const webSettings = z.object({
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65535, PORT_HINT).default(3050),
  HOST: z.string().optional(),
  PUBLIC_URL: urlSetting(/^https?$/, 'https://stamps.example.com'),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  MAP_TILE_URL: urlSetting(/^https?$/, 'https://tiles.example.com/{z}/{x}/{y}.png'),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})
export type WebSettings = z.infer<typeof webSettings>

export const serverSettings = webSettings
  .extend({
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: postgresUrlSetting,
    SMTP_URL: urlSetting(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z
      .string()
      .includes('@', 'must be an e-mail address')
      .default('Loyalty Stamp <no-reply@localhost>'),
    RECEIPT_VERIFIER: z.string().optional(),
  })
  // With no mail, only the person at this terminal can sign in, so nothing else should reach the server.
  .transform((settings) => ({
    ...settings,
    HOST: settings.HOST ?? (settings.SMTP_URL ? '0.0.0.0' : LOOPBACK),
  }))
export type ServerSettings = z.infer<typeof serverSettings>

export function listenHost(settings: WebSettings): string {
  return settings.HOST ?? LOOPBACK
}

/** An empty variable counts as unset. Messages name the setting but never repeat its value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []))
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  )
}
