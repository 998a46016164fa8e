import { buildWeb } from './build-web'
import { servePhone } from './phone'
import { runEntry, runTool } from './project'
import { runChecks } from './test/runner'

const SERVER = 'server/src/cli/main.ts'
const STAND_IN = 'server/src/stand-in/main.ts'

/** What each npm script does once bootstrap.js has installed its dependencies. */
export const commands: Record<string, (args: string[]) => Promise<void>> = {
  async start(args) {
    await buildWeb()
    await runEntry(SERVER, args)
  },
  async demo(args) {
    await buildWeb()
    await runEntry(STAND_IN, ['--demo', ...args])
  },
  'stand-in': (args) => runEntry(STAND_IN, args),
  phone: (args) =>
    args.includes('--demo')
      ? servePhone({ entry: STAND_IN, args, isDemo: true })
      : servePhone({ entry: SERVER, args, isDemo: false }),
  cli: (args) => runEntry(SERVER, args.length > 0 ? args : ['--help']),
  'build:web': buildWeb,
  async prepare() {
    await buildWeb()
    await runTool('tsdown', [])
  },
  test: runChecks,
  bench: (args) => runEntry('bench/main.ts', args),
  'bench:photos': (args) => runEntry('bench/photos.ts', args),
  simulate: (args) => runEntry('bench/simulate.ts', args),
}
