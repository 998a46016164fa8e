import type { RouteTable } from './route'

export const tillRoutes = {} satisfies RouteTable
