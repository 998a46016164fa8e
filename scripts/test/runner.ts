import { availableParallelism } from 'node:os'
import { runStep, type Tally } from './run-step'
import { listSteps, type Step } from './steps'

// Two steps at a time, each with several workers: one step's start-up and tail overlap with the other's work.
const LANES = 2
const WORKERS_PER_STEP = Math.max(2, Math.floor(availableParallelism() / LANES))

function describe({ passed, failed, skipped }: Tally): string {
  return `${passed} passed, ${failed} failed, ${skipped} skipped`
}

function selectSteps(names: string[]): Step[] {
  const steps = listSteps(WORKERS_PER_STEP)
  const known = steps.map(({ name }) => name)
  const unknown = names.find((name) => !known.includes(name))
  if (unknown) {
    console.error(`There is no step named "${unknown}". The steps are: ${known.join(', ')}.`)
    process.exit(1)
  }
  if (names.length === 0) return steps
  const named = steps.filter(({ name }) => names.includes(name))
  return steps.filter((step) => named.includes(step) || named.some(({ after }) => after === step.name))
}

async function runAndReport(step: Step, skipReason: string | undefined, cancel: AbortSignal): Promise<Tally> {
  if (skipReason) {
    console.log(`SKIP  ${step.name}: ${skipReason}`)
    return { passed: 0, failed: 0, skipped: 1 }
  }
  console.log(`start ${step.name}`)
  const startedAt = performance.now()
  const { tally, output } = await runStep(step, cancel)
  const seconds = Math.round((performance.now() - startedAt) / 1000)
  if (tally.failed + tally.skipped > 0) console.log(`\n$ ${step.command}\n${output}`)
  const counts = step.report ? `: ${describe(tally)}` : ''
  console.log(`${tally.failed > 0 ? 'FAIL' : 'ok  '}  ${step.name} (${seconds} s)${counts}`)
  return tally
}

/** Runs the named steps, or all of them. */
export async function runChecks(names: string[]): Promise<void> {
  const waiting = selectSteps(names)
  const results = new Map<string, Tally>()
  const cancel = new AbortController()
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => cancel.abort())

  const takeReadyStep = (): Step | undefined => {
    const index = waiting.findIndex(({ after }) => !after || results.has(after))
    return index < 0 || cancel.signal.aborted ? undefined : waiting.splice(index, 1)[0]
  }
  const runLane = async (): Promise<void> => {
    for (let step = takeReadyStep(); step; step = takeReadyStep()) {
      const blocked =
        step.after && results.get(step.after)?.failed ? `the ${step.after} step failed` : undefined
      results.set(step.name, await runAndReport(step, step.skipReason ?? blocked, cancel.signal))
    }
  }
  await Promise.all(Array.from({ length: LANES }, runLane))

  const total: Tally = { passed: 0, failed: 0, skipped: waiting.length }
  console.log()
  for (const kind of ['passed', 'failed', 'skipped'] as const) {
    const steps = [...results].filter(([, tally]) => tally[kind] > 0)
    for (const [, tally] of steps) total[kind] += tally[kind]
    if (kind !== 'passed' && steps.length > 0)
      console.log(`Steps with something ${kind}: ${steps.map(([name]) => name).join(', ')}`)
  }
  const hasForbiddenSkip = process.env.CI === 'true' && total.skipped > 0
  if (hasForbiddenSkip) console.log('With CI=true, a skip fails the run.')
  console.log(describe(total))
  if (total.failed > 0 || hasForbiddenSkip || cancel.signal.aborted) process.exitCode = 1
}
