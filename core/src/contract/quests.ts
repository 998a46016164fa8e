import type { RouteTable } from './route'

export const questsRoutes = {} satisfies RouteTable
