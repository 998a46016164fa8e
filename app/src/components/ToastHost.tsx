import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { AboveKeyboard } from '../device/keyboard'
import { useToast } from '../state/toasts'
import { makeStyles, TAB_BAR } from '../theme'
import { Icon } from './Icon'
import { useBottomGap } from './insets'
import { Text } from './Text'
import { useToastFloor } from './ToastFloor'
import { createTopmost } from './topmost'

const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'info' } as const

/** A toast stays on the screen however much of it a sheet takes. */
const HIGHEST_FLOOR = 0.75

const useIsTopmost = createTopmost()

/** Taps pass through a toast, so it never stands between the player and a button. */
export function ToastHost({ overDialog }: { overDialog?: boolean }): ReactElement {
  const styles = useStyles()
  const floor = Math.min(useToastFloor(), useWindowDimensions().height * HIGHEST_FLOOR)
  const bottom = Math.max(useBottomGap() + TAB_BAR.height, overDialog ? 0 : floor)
  const toast = useToast()
  const isTopmost = useIsTopmost()
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && isTopmost && (
        <AboveKeyboard style={[styles.toast, toast.kind === 'error' && styles.error]}>
          <Icon name={ICONS[toast.kind]} tone={toast.kind === 'error' ? 'error' : 'accent'} />
          <Text variant="strong" style={styles.message}>
            {toast.message}
          </Text>
        </AboveKeyboard>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.xl,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.tile,
  },
  error: { borderColor: color.error },
  message: { flexShrink: 1, maxWidth: size.column * 0.75 },
}))
