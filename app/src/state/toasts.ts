import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'

const SHOWN_FOR_MS = 4500

export interface Toast {
  message: string
  kind: 'success' | 'error' | 'info'
}

let shown: Toast | null = null
let timer: ReturnType<typeof setTimeout> | undefined
const listeners = new Set<() => void>()

function show(next: Toast | null): void {
  clearTimeout(timer)
  shown = next
  listeners.forEach((listener) => listener())
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function dismissToast(): void {
  show(null)
}

/** A short message over the screen. A new one replaces the last. */
export function toast(message: string, kind: Toast['kind'] = 'success'): void {
  show({ message, kind })
  timer = setTimeout(dismissToast, SHOWN_FOR_MS)
  AccessibilityInfo.announceForAccessibility(message)
}

export function useToast(): Toast | null {
  return useSyncExternalStore(subscribe, () => shown)
}
