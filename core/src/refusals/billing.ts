export const billingRefusals = {} as const
