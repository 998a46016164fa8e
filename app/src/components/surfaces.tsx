import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles } from '../theme'
import { useIsCramped } from './room'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { PressHandler } from './usePress'

interface CardProps extends ViewProps {
  onPress?: PressHandler
  /** A full-strength outline, for the one card that matters now. */
  highlighted?: boolean
}

export function Card({ onPress, highlighted, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles()
  const look = [styles.card, highlighted && styles.highlighted, style]
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />
}

/** Holds rows or cards, or with `across`, figures side by side. */
export function Tray({ across, style, ...rest }: ViewProps & { across?: boolean }): ReactElement {
  const styles = useStyles()
  const isCramped = useIsCramped()
  return <View style={[styles.tray, across && !isCramped && styles.across, style]} {...rest} />
}

interface SectionProps {
  title: string
  /** Sits at the end of the heading's line. */
  action?: ReactNode
  children?: ReactNode
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}

interface FigureProps {
  value: string
  label: string
  /** Sits before the value. */
  art?: ReactNode
  onPress?: PressHandler
}

/** A number that the player owns, over its name. */
export function Figure({ value, label, art, onPress }: FigureProps): ReactElement {
  const styles = useStyles()
  const isCramped = useIsCramped()
  return (
    <Card onPress={onPress} style={[styles.figure, !isCramped && styles.share]}>
      <View style={styles.amount}>
        {art}
        <Text variant={value.length > (art ? 3 : 6) ? 'button' : 'figure'} tone="accent" center>
          {value}
        </Text>
      </View>
      <Text variant="caption" center>
        {label}
      </Text>
    </Card>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  highlighted: { borderColor: color.accent },
  tray: { gap: 6, padding: space.sm, borderRadius: radius.tray, backgroundColor: color.tray },
  across: { flexDirection: 'row', gap: space.sm },
  section: { gap: space.sm, marginTop: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    minHeight: 30,
  },
  share: { flex: 1 },
  figure: { gap: 0, justifyContent: 'center', paddingHorizontal: space.xs, paddingVertical: 10 },
}))
