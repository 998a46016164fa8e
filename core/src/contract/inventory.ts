import type { RouteTable } from './route'

export const inventoryRoutes = {} satisfies RouteTable
