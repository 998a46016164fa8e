import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { WEB_DIR } from '../server/src/paths'
import { APP_DIR, CACHE_DIR, ROOT, runTool } from './project'

const INPUTS = ['package-lock.json', 'app', 'core/src']
const NOT_INPUTS = new Set([
  'node_modules',
  'dist',
  'test',
  '.expo',
  'android',
  'ios',
  'tsconfig.tsbuildinfo',
])
const RECORD = join(CACHE_DIR, 'web-build.json')

interface BuildRecord {
  sources: string
  settings: string
}

function filesIn(path: string): string[] {
  if (path.endsWith('.json')) return [path]
  return readdirSync(join(ROOT, path), { withFileTypes: true })
    .filter(({ name }) => !NOT_INPUTS.has(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(path, entry.name)) : [join(path, entry.name)]))
}

function describeInputs(): BuildRecord {
  const hash = createHash('sha256')
  for (const file of INPUTS.flatMap(filesIn).sort()) hash.update(file).update(readFileSync(join(ROOT, file)))
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  return { sources: hash.digest('hex'), settings: JSON.stringify(settings.sort()) }
}

/** Exports the web app to app/dist, unless what is there was built from the same sources and settings. */
export async function buildWeb(): Promise<void> {
  const inputs = describeInputs()
  const last = existsSync(RECORD) ? (JSON.parse(readFileSync(RECORD, 'utf8')) as BuildRecord) : undefined
  const settingsChanged = inputs.settings !== (last?.settings ?? '[]')
  if (last?.sources === inputs.sources && !settingsChanged && existsSync(join(WEB_DIR, 'index.html'))) return

  console.error('Building the web app (about a minute the first time)…')
  // An interrupted export must not pass for a finished one.
  rmSync(WEB_DIR, { recursive: true, force: true })
  const remember = (record: BuildRecord): void => writeFileSync(RECORD, JSON.stringify(record))
  mkdirSync(CACHE_DIR, { recursive: true })
  remember({ sources: '', settings: last?.settings ?? '[]' })
  // Metro's cache holds inlined settings, so new ones need it cleared.
  await runTool('expo', ['export', '--platform', 'web', ...(settingsChanged ? ['--clear'] : [])], APP_DIR)
  remember(inputs)
}
