import { execFile } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readdirSync, realpathSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, dirname, join } from 'node:path'
import { promisify } from 'node:util'

const DEBIAN_VERSIONS_DIR = '/usr/lib/postgresql'

export interface ClusterOptions {
  /** Off is much faster, and safe unless the machine itself dies. On by default. */
  fsync?: boolean
  /** Further postgresql.conf settings, such as `{ shared_buffers: '512MB' }`. */
  settings?: Record<string, string | number>
}

export interface Cluster {
  /** Connects as the superuser to the `postgres` database. */
  url: string
  port: number
  /** Where `pgbench`, `psql` and the other programs are. */
  binDir: string
  /** `immediate` skips the clean shutdown, so the cluster goes through crash recovery. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>
  /** Stops the cluster and deletes its data. */
  stop(): Promise<void>
}

/** The folder of PostgreSQL's server programs: on PATH, or where Debian keeps them. */
export function findPostgres(): string | undefined {
  const debianDirs = existsSync(DEBIAN_VERSIONS_DIR)
    ? readdirSync(DEBIAN_VERSIONS_DIR)
        .sort((a, b) => Number(b) - Number(a))
        .map((version) => join(DEBIAN_VERSIONS_DIR, version, 'bin'))
    : []
  const initdb = [...(process.env.PATH ?? '').split(delimiter), ...debianDirs]
    .map((dir) => join(dir, 'initdb'))
    .find((file) => existsSync(file))
  return initdb && dirname(realpathSync(initdb))
}

/** Below the range that the system hands out, so that nothing else is given it while its server is down. */
export async function freePort(): Promise<number> {
  for (;;) {
    const port = randomInt(10_000, 32_000)
    const probe = createServer().listen(port, '127.0.0.1')
    try {
      await once(probe, 'listening')
      await once(probe.close(), 'close')
      return port
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error
    }
  }
}

/** PostgreSQL refuses to run as root, so root hands its commands to the `postgres` user. */
async function runAsClusterOwner(program: string, args: string[]): Promise<string> {
  const run = promisify(execFile)
  const options = { cwd: tmpdir() }
  const { stdout } = await (process.getuid?.() === 0
    ? run('runuser', ['-u', 'postgres', '--', program, ...args], options)
    : run(program, args, options))
  return stdout.trim()
}

/** Starts a throwaway cluster on a free loopback port. */
export async function startCluster({ fsync = true, settings }: ClusterOptions = {}): Promise<Cluster> {
  const binDir = findPostgres()
  if (!binDir) throw new Error('PostgreSQL was not found. Install it, or put its initdb on PATH.')

  const dataDir = await runAsClusterOwner('mktemp', ['-d', join(tmpdir(), 'stamp-postgres-XXXXXX')])
  const port = await freePort()
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: dataDir,
    max_connections: 300,
    fsync: fsync ? 'on' : 'off',
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`)

  const control = async (...args: string[]): Promise<void> => {
    const log = join(dataDir, 'server.log')
    await runAsClusterOwner(join(binDir, 'pg_ctl'), ['--wait', '-D', dataDir, '-l', log, ...args])
  }

  await runAsClusterOwner(join(binDir, 'initdb'), [
    ...['-D', dataDir, '--username=postgres', '--auth=trust'],
    ...['--encoding=UTF8', '--locale=C', '--no-sync'],
  ])
  await control('-o', flags.join(' '), 'start')

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    port,
    binDir,
    restart: (mode = 'fast') => control('--mode', mode, 'restart'),
    async stop() {
      await control('--mode', 'immediate', 'stop')
      await rm(dataDir, { recursive: true, force: true })
    },
  }
}

/** Runs work on a throwaway cluster, and removes it afterwards, also after Ctrl-C. */
export async function withCluster(
  options: ClusterOptions,
  work: (cluster: Cluster) => Promise<void>,
): Promise<void> {
  const cluster = await startCluster(options)
  let stopping: Promise<void> | undefined
  const stop = (): Promise<void> => (stopping ??= cluster.stop())
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void stop().finally(() => process.exit(1)))
  await work(cluster).finally(stop)
}
