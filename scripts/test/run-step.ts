import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { EXPO_ENV, ROOT } from '../project'
import type { Step } from './steps'

export interface Tally {
  passed: number
  failed: number
  skipped: number
}

interface JestReport {
  numPassedTests: number
  numFailedTests: number
  numPendingTests: number
  numTodoTests: number
}

function countResults(succeeded: boolean, report: string | undefined): Tally {
  if (!report || !existsSync(report))
    return { passed: Number(succeeded), failed: Number(!succeeded), skipped: 0 }
  const counts = JSON.parse(readFileSync(report, 'utf8')) as JestReport
  return {
    passed: counts.numPassedTests,
    // A file that does not load fails the run without failing any one test.
    failed: succeeded ? 0 : Math.max(1, counts.numFailedTests),
    skipped: counts.numPendingTests + counts.numTodoTests,
  }
}

export async function runStep(step: Step, cancel: AbortSignal): Promise<{ tally: Tally; output: string }> {
  const report = step.report && join(ROOT, step.report)
  if (report) {
    mkdirSync(dirname(report), { recursive: true })
    rmSync(report, { force: true })
  }
  const child = spawn(step.command, {
    cwd: ROOT,
    shell: true,
    // Its own process group, so that cancelling reaches the tools' workers too.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...EXPO_ENV, TEST_DATABASE_URL: undefined },
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text))
  }
  const stop = (): void => {
    if (child.pid) process.kill(-child.pid)
  }
  cancel.addEventListener('abort', stop)
  await once(child, 'close')
  cancel.removeEventListener('abort', stop)
  return { tally: countResults(child.exitCode === 0, report), output }
}
