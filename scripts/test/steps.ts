import { findChromium } from '../chromium'
import { findPostgres } from '../postgres'

export interface Step {
  name: string
  /** A shell command, run from the root with the installed tools on PATH. */
  command: string
  /** A step whose output this one uses. */
  after?: string
  /** Why the step cannot run on this machine, if it cannot. */
  skipReason?: string
  /** Where the command leaves a Jest-style JSON report, whose tests are then counted one by one. */
  report?: string
}

function vitest(name: string, selection: string, workers: number): Step {
  const report = `.cache/reports/${name}.json`
  const reporters = `--reporter=default --reporter=json --outputFile.json=${report}`
  return { name, report, command: `vitest run ${selection} --maxWorkers=${workers} ${reporters}` }
}

function onPostgres(step: Step): Step {
  return {
    ...step,
    command: `tsx scripts/with-postgres.ts ${step.command}`,
    skipReason: findPostgres() ? undefined : 'PostgreSQL was not found; install it, or put initdb on PATH',
  }
}

/** In the order they start: the longest first, so that no core sits idle at the end. */
export function listSteps(workers: number): Step[] {
  const nativeReport = '.cache/reports/native.json'
  const typeProjects = ['core', 'server', 'app', '.']
  return [
    { name: 'web', command: 'node scripts/bootstrap.js build:web' },
    {
      ...vitest('browser', '--project e2e --exclude e2e/package.test.ts', workers),
      after: 'web',
      skipReason: findChromium() ? undefined : 'Chromium was not found; install it, or set CHROMIUM_PATH',
    },
    vitest('server', '--project server', workers),
    onPostgres(vitest('postgres', '--project postgres', workers)),
    { name: 'bundles', command: 'tsx scripts/check-phone-bundles.ts' },
    onPostgres(vitest('server-on-postgres', '--project server', workers)),
    {
      name: 'native',
      command: `cd app && jest --ci --maxWorkers=${workers} --json --outputFile=../${nativeReport}`,
      report: nativeReport,
    },
    { name: 'lint', command: 'eslint --max-warnings 0 .' },
    {
      name: 'types',
      command: `${typeProjects.map((dir) => `tsc -p ${dir} || failed=1`).join('; ')}; exit $failed`,
    },
    { ...vitest('package', '--project e2e e2e/package.test.ts', 1), after: 'web' },
    { name: 'boundaries', command: 'depcruise app/src app/App.tsx core/src server/src' },
    { name: 'unused', command: 'knip --no-progress' },
    { name: 'format', command: 'prettier --check .' },
    vitest('core', '--project core', workers),
  ]
}
