import type { ReactElement, ReactNode } from 'react'
import { View, type AccessibilityProps } from 'react-native'
import { useFontScale } from '../device/text-size'
import { makeStyles, type Tone } from '../theme'
import { Icon, type IconName } from './Icon'
import { useColumnWidth, useIsCramped } from './room'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { PressHandler } from './usePress'

export interface RowProps extends AccessibilityProps {
  title: string
  subtitle?: ReactNode
  icon?: IconName
  /** Art in place of an icon. */
  leading?: ReactNode
  /** Lime text at the end, such as an amount. */
  value?: string
  /** Something to look at in place of the chevron. */
  trailing?: ReactNode
  /** A control of its own at the end, outside the row's tap area. */
  action?: ReactNode
  /** Goes under the subtitle, such as a progress bar. */
  children?: ReactNode
  /** Colours the icon and the title. */
  tone?: Tone
  highlighted?: boolean
  disabled?: boolean
  onPress?: PressHandler
}

/** What a row keeps for its art and its texts. An action that does not fit beside them goes below. */
const KEPT = { art: 90, texts: 86 }
/** A value may take about a quarter of the column. A longer one goes under the subtitle. */
const COLUMN_PER_VALUE_LETTER = 30

export function Row(props: RowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    leading,
    value,
    trailing,
    action,
    children,
    tone,
    highlighted,
    disabled,
    onPress,
    ...access
  } = props
  const styles = useStyles()
  const isCramped = useIsCramped()
  const body = [styles.body, { flexBasis: KEPT.art + KEPT.texts * useFontScale() }]
  const isValueBelow = (value?.length ?? 0) * COLUMN_PER_VALUE_LETTER > useColumnWidth() || isCramped
  const amount = value !== undefined && (
    <Text variant="strong" tone="accent">
      {value}
    </Text>
  )
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={disabled ? 'muted' : tone} />)}
      <View style={styles.texts}>
        <Text variant="strong" tone={disabled ? 'muted' : tone}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
        {isValueBelow && amount}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {!isValueBelow && amount}
      {trailing ?? (onPress && !action && <Icon name="chevron-right" tone="muted" />)}
    </>
  )
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={body} {...access}>
          {content}
        </Touchable>
      ) : (
        <View style={body} {...access}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  highlighted: { borderColor: color.accent },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  extra: { gap: space.xs, marginTop: 6 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: 6,
    paddingVertical: 5,
  },
}))
