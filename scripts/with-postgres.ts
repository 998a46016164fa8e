// Runs one command with TEST_DATABASE_URL pointing at a throwaway cluster.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { startCluster } from './postgres'

const [program, ...args] = process.argv.slice(2)
if (!program) throw new Error('Name the command to run, such as: vitest run --project postgres')

const cluster = await startCluster({ fsync: false })
try {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal))
  await once(child, 'exit')
  process.exitCode = child.exitCode ?? 1
} finally {
  await cluster.stop()
}
