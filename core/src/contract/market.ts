import type { RouteTable } from './route'

export const marketRoutes = {} satisfies RouteTable
