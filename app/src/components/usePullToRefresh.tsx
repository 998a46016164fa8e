import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from '../theme'
import { usePress, type PressHandler } from './usePress'

export function usePullToRefresh(
  onRefresh: PressHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { color } = useTheme()
  const { press, pending } = usePress(onRefresh)
  if (!onRefresh) return undefined
  return (
    <RefreshControl
      refreshing={pending}
      onRefresh={press}
      tintColor={color.accent}
      colors={[color.accent]}
      progressBackgroundColor={color.tray}
    />
  )
}
