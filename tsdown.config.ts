import { defineConfig } from 'tsdown'

// The root package's dependencies stay outside the bundle; core and its own libraries go in.
export default defineConfig({
  entry: 'server/src/cli/main.ts',
  // As deep as server/src/paths.ts, whose relative paths must hold in the bundle.
  outDir: 'server/dist',
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  fixedExtension: false,
  dts: false,
  outputOptions: { codeSplitting: false },
  deps: { onlyBundle: false },
})
