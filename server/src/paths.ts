import { fileURLToPath } from 'node:url'

// This file (server/src) and the packaged bundle (server/dist) sit at the same depth, so one path serves both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url))
export const WEB_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url))
