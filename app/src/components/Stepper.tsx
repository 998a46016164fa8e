import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatNumber, t } from '../i18n'
import { makeStyles } from '../theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface StepperProps {
  label: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.stepper}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" aria-live="polite" center style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}

const useStyles = makeStyles(({ size, space }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  value: { minWidth: size.touch },
}))
