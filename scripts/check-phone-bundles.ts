// Exports the iOS and Android bundles, which catches imports that only the web accepts, and weighs them.
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { APP_DIR, runTool } from './project'

const MAX_MEGABYTES = 9.5
const OUTPUT_DIR = join(APP_DIR, '.expo', 'phone-bundles')

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>
}

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
await runTool(
  'expo',
  ['export', '-p', 'ios', '-p', 'android', '--output-dir', OUTPUT_DIR, ...bytecode],
  APP_DIR,
)

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIR, 'metadata.json'), 'utf8')) as ExportMetadata
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const files = [...new Set([bundle, ...assets.map(({ path }) => path)])]
  const megabytes = files.reduce((sum, file) => sum + statSync(join(OUTPUT_DIR, file)).size, 0) / 1e6
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bundle and assets (limit ${MAX_MEGABYTES})`)
  if (megabytes > MAX_MEGABYTES) process.exitCode = 1
}
