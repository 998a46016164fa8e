import type { Stack } from '@stamp/core/contract/inventory'
import { LIMITS } from '@stamp/core/rules/limits'
import { useEffect, useEffectEvent } from 'react'
import { isTab, navigator } from '../../navigation/go'
import { act, useIsVisible } from '../../state'

export function markSeen(stacks: readonly Stack[]): void {
  const templateIds = stacks
    .flatMap((stack) => (stack.isNew ? stack.templateId : []))
    .slice(0, LIMITS.pageRows)
  if (templateIds.length > 0) void act('POST /inventory/seen', { templateIds }, { quiet: true })
}

/** Marks outlast a look at one of the items, and go when the player leaves for another tab. */
export function useSeenOnLeaving(stacks: readonly Stack[]): void {
  const visible = useIsVisible(stacks.some((stack) => stack.isNew))
  const leave = useEffectEvent(() => {
    const screen = navigator.getCurrentRoute()?.name ?? ''
    if (isTab(screen) && screen !== 'Inventory') markSeen(stacks)
  })
  useEffect(() => {
    if (!visible) leave()
  }, [visible])
}
