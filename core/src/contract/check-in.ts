import type { RouteTable } from './route'

export const checkInRoutes = {} satisfies RouteTable
