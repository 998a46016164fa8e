import type { RouteTable } from './route'

export const partyRoutes = {} satisfies RouteTable
