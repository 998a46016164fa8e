import { rmSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { build } from 'tsdown'
import type { TestProject } from 'vitest/node'

/** Tests start the command dozens of times, and as a bundle it starts three times as fast as through tsx. */
export default async function bundleCommand({ name, provide }: TestProject) {
  // As deep as server/dist, and its own file, because several runs can be under way.
  const outDir = fileURLToPath(new URL('../../.cache', import.meta.url))
  const file = `${name}-${process.pid}`
  const outputOptions = { entryFileNames: `${file}.js` }
  await build({ outDir, outputOptions, clean: false, logLevel: 'error' })
  provide('command', `${outDir}/${file}.js`)
  return () => rmSync(`${outDir}/${file}.js`)
}
