import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme'
import { Row, type RowProps } from './Row'

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean
  onChange: (value: boolean) => unknown
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  )
}

const useStyles = makeStyles(({ color, radius }) => ({
  track: { width: 48, padding: 4, borderRadius: radius.pill, backgroundColor: color.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: color.muted },
  thumbOn: { backgroundColor: color.card },
}))
