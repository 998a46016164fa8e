import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { ProgressBar, Text } from '../../components'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'

interface MeterProps {
  label: string
  value: number
  goal: number
  /** Sits over the bar, opposite the count. */
  children: ReactNode
}

export function Meter({ label, value, goal, children }: MeterProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.meter}>
      <View style={styles.line}>
        <View style={styles.lead}>{children}</View>
        <Text variant="caption" tone={value >= goal ? 'accent' : 'muted'}>
          {t('quests.outOf', { value, goal })}
        </Text>
      </View>
      <ProgressBar label={label} value={value} goal={goal} />
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  meter: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  lead: { flex: 1 },
}))
