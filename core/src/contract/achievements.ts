import type { RouteTable } from './route'

export const achievementsRoutes = {} satisfies RouteTable
