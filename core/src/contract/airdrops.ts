import type { RouteTable } from './route'

export const airdropsRoutes = {} satisfies RouteTable
