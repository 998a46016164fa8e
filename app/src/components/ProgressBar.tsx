import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useTheme, type Tone } from '../theme'

interface ProgressBarProps {
  value: number
  goal: number
  label: string
  tone?: Tone
}

export const ProgressBar = memo(function ProgressBar({
  value,
  goal,
  label,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const theme = useTheme()
  const reached = Math.min(value, goal)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={goal}
      aria-valuenow={reached}
    >
      {/* Not animated: a recycled list row would slide from the last row's value. */}
      <Bar
        animated={false}
        progress={goal > 0 ? reached / goal : 1}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={theme.color[tone]}
        unfilledColor={theme.color.track}
      />
    </View>
  )
})
