import { defineConfig } from 'vitest/config'

const NEEDS_POSTGRES = ['server/test/races/**/*.test.ts', 'server/test/system/**/*.test.ts']
const globalSetup = 'server/test/support/bundle-command.ts'

export default defineConfig({
  test: {
    // Generous on purpose: the suites share two busy cores in CI, and no test measures time.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      { extends: true, test: { name: 'core', include: ['core/test/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: NEEDS_POSTGRES,
          globalSetup,
          // Lets a worker keep its warm embedded database from one file to the next.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'postgres', include: NEEDS_POSTGRES, globalSetup } },
      { extends: true, test: { name: 'e2e', include: ['e2e/**/*.test.ts'], isolate: false } },
    ],
  },
})
