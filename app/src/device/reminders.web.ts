// A closed browser tab cannot raise a notification without a push service.

export const CAN_REMIND = false

export function allowReminders(): Promise<boolean> {
  return Promise.resolve(false)
}

export function setReminders(): Promise<void> {
  return Promise.resolve()
}
