import type { ReactElement, ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BesideKeyboard } from '../device/keyboard'
import { t } from '../i18n'
import { makeStyles } from '../theme'
import { IconButton } from './IconButton'
import { Layer } from './Layer'
import { Text } from './Text'
import { ToastHost } from './ToastHost'

export interface DialogProps {
  title: string
  onClose: () => void
  children?: ReactNode
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode
}

export function DialogFrame({ title, onClose, children, footer }: DialogProps): ReactElement {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Layer label={title} onClose={onClose}>
      <BesideKeyboard style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.header}>
            <Text variant="name" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton plain icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BesideKeyboard>
      <ToastHost overDialog />
    </Layer>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: color.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: size.column - space.xxl,
    maxHeight: '90%',
    flexShrink: 1,
    borderRadius: radius.tray,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.sm },
  title: { flex: 1, paddingVertical: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}))
