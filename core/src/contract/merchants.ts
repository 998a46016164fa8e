import type { RouteTable } from './route'

export const merchantsRoutes = {} satisfies RouteTable
