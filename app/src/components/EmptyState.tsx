import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme'
import type { Offer } from './Banner'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  /** One sentence that says what to do next. */
  message?: string
  action?: Offer
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.empty}>
      <View style={styles.ring}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="name" center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  action: { marginTop: space.sm },
}))
