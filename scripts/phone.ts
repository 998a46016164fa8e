import { spawn } from 'node:child_process'
import { APP_DIR, EXPO_ENV, runEntry, toolPath } from './project'

interface PhoneServer {
  entry: string
  args: string[]
  isDemo: boolean
}

function signInAdvice(isDemo: boolean): string {
  if (isDemo) return 'Anyone on this network can sign in to the demo, with any e-mail and the code 123456.'
  if (process.env.SMTP_URL) return 'Sign-in codes are sent by e-mail.'
  return 'SMTP_URL is not set, so no mail is sent: sign-in codes are printed in this terminal.'
}

/** Runs the server in this process and Metro beside it. When either ends, so does the other. */
export async function servePhone({ entry, args, isDemo }: PhoneServer): Promise<void> {
  const host = (process.env.HOST ??= '0.0.0.0')
  console.error(
    [
      `The server listens on ${host}, over plain HTTP, so use a network you trust. HOST changes the address.`,
      signInAdvice(isDemo),
      'Put the phone on the same network and scan the QR code below to open the app in Expo Go.\n',
    ].join('\n'),
  )
  await runEntry(entry, args)

  const metro = spawn(toolPath('expo'), ['start'], {
    cwd: APP_DIR,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_PORT: process.env.PORT },
  })
  const stopServer = (): void => void process.kill(process.pid, 'SIGTERM')
  const stopMetro = (): void => void metro.off('exit', stopServer).kill()
  metro.on('exit', stopServer)
  process.once('SIGINT', stopMetro).once('SIGTERM', stopMetro).once('exit', stopMetro)
}
