import type { RouteTable } from './route'

export const billingRoutes = {} satisfies RouteTable
