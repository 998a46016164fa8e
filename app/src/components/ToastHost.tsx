import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useToast } from '../state/toasts'
import { makeStyles } from '../theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { createTopmost } from './topmost'

const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'info' } as const

const useIsTopmost = createTopmost()

/** Taps pass through a toast, so it never stands between the player and a button. */
export function ToastHost(): ReactElement {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const toast = useToast()
  const isTopmost = useIsTopmost()
  return (
    <View role="status" style={[styles.host, { top }]}>
      {toast && isTopmost && (
        <View style={[styles.toast, toast.kind === 'error' && styles.error]}>
          <Icon name={ICONS[toast.kind]} tone={toast.kind === 'error' ? 'error' : 'accent'} />
          <Text variant="strong" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: size.column - space.xl,
    minHeight: 54,
    // Clear of the header, whose back button and balance stay in view.
    marginTop: space.lg + size.touch + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.tile,
  },
  error: { borderColor: color.error },
  message: { flex: 1 },
}))
