import { configureStore } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { api } from './api'
import { statusSlice, type Status } from './status'

export const store = configureStore({
  reducer: { status: statusSlice.reducer, [api.reducerPath]: api.reducer },
  // These development checks walk every cached answer on every action, which a phone feels.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
})

export function currentStatus(): Status {
  return store.getState().status
}

export function useStatus<Value>(select: (status: Status) => Value): Value {
  return useSelector((state: { status: Status }) => select(state.status))
}

/** Calls back whenever the selected value changes. Returns the way to stop. */
export function watchStatus<Value>(
  select: (status: Status) => Value,
  onChange: (value: Value, before: Value) => void,
): () => void {
  let seen = select(currentStatus())
  return store.subscribe(() => {
    const before = seen
    seen = select(currentStatus())
    if (seen !== before) onChange(seen, before)
  })
}
