import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { onBackButton } from '../device/back-button'
import { AboveKeyboard, FieldScrollView } from '../device/keyboard'
import { useFontScale } from '../device/text-size'
import { t } from '../i18n'
import { useIsVisible } from '../state'
import { makeStyles, useTheme } from '../theme'
import { Banner } from './Banner'
import { MarkFieldContext } from './form/FieldFrame'
import { LeaveGuard } from './form/LeaveGuard'
import type { FormStatus } from './form/useAppForm'
import { IconButton } from './IconButton'
import { InTabsContext, useBottomClearance } from './insets'
import { useColumnWidth } from './room'
import { Text, TITLE_SCALE_LIMIT } from './Text'
import { ToastFloor } from './ToastFloor'
import type { PressHandler } from './usePress'
import { usePullToRefresh } from './usePullToRefresh'

interface ScreenProps {
  /** Without one there is no header, and no back button. */
  title?: string
  /** One sentence under the title. It brings the lime bar with it. */
  intro?: string
  /** Sits at the end of the header: an `IconButton` or a `Pill`. */
  action?: ReactNode
  /** Takes the place of going back in the stack. */
  onBack?: () => void
  /** Shows the form's failure over the footer, and asks before unsaved input is left behind. */
  form?: FormStatus
  /** False for a `List`, or for content that fills the screen. */
  scroll?: boolean
  onRefresh?: PressHandler
  /** Pinned to the bottom and kept above the keyboard: the main action. */
  footer?: ReactNode
  children?: ReactNode
}

/** A letter of a wide title, as a share of its font size. */
const LETTER_WIDTH = 0.64

function Header({
  title = '',
  action,
  onBack,
}: Pick<ScreenProps, 'title' | 'action' | 'onBack'>): ReactElement {
  const styles = useStyles()
  const { size, space, type } = useTheme()
  const buttons = [onBack, action].filter(Boolean).length
  const room = useColumnWidth() - 2 * space.lg - buttons * (size.touch + space.md)
  const fontSize = (type.title.fontSize ?? 0) * Math.min(useFontScale(), TITLE_SCALE_LIMIT)
  const isLong = onBack !== undefined && title.length * fontSize * LETTER_WIDTH > room
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Text variant="title" numberOfLines={2} style={[styles.title, isLong && styles.longTitle]}>
        {title}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

export function Screen({
  title,
  intro,
  action,
  onBack,
  form,
  scroll = true,
  onRefresh,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const { space } = useTheme()
  const { top } = useSafeAreaInsets()
  const clearance = useBottomClearance()
  const navigation = use(NavigationContext)
  const inTabs = use(InTabsContext)
  const refreshControl = usePullToRefresh(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)

  const visible = useIsVisible(onBack !== undefined)
  useEffect(() => (visible && onBack ? onBackButton(onBack) : undefined), [visible, onBack])

  const goBack = onBack ?? (navigation && !inTabs ? () => navigation.goBack() : undefined)
  const hasFooter = Boolean(footer) || form?.problem !== undefined
  const content = (
    <>
      {(intro !== undefined || form) && <View style={styles.bar} />}
      {intro !== undefined && <Text tone="muted">{intro}</Text>}
      <MarkFieldContext value={form?.markField}>{children}</MarkFieldContext>
    </>
  )

  return (
    <View style={[styles.screen, { paddingTop: top + space.lg }]}>
      {title !== undefined && <Header title={title} action={action} onBack={goBack} />}
      {scroll ? (
        <FieldScrollView
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: hasFooter ? space.md : clearance }]}
        >
          {content}
        </FieldScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{content}</View>
      )}
      {hasFooter && (
        <AboveKeyboard
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: clearance }]}
        >
          {form?.problem !== undefined && <Banner tone="error" message={form.problem} />}
          {footer}
          <ToastFloor height={footerHeight} />
        </AboveKeyboard>
      )}
      {form && navigation && <LeaveGuard form={form} />}
    </View>
  )
}

const useStyles = makeStyles(({ color, size, space, type }) => ({
  screen: { flex: 1, backgroundColor: color.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1, minWidth: 0 },
  longTitle: {
    fontSize: type.name.fontSize,
    lineHeight: type.name.lineHeight,
    letterSpacing: type.section.letterSpacing,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '55%' },
  bar: { width: 62, height: 4, borderRadius: 2, backgroundColor: color.accent },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: color.page },
}))
