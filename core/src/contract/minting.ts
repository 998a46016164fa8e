import type { RouteTable } from './route'

export const mintingRoutes = {} satisfies RouteTable
