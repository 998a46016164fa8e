import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles, withAlpha } from '../../theme'
import { Icon, type IconName } from '../Icon'

interface PinDiscProps {
  icon: IconName
  /** `solid` means "act here". */
  look: 'solid' | 'outline' | 'quiet'
  chosen?: boolean
}

const TONES = { solid: 'onAccent', outline: 'accent', quiet: 'muted' } as const

export const PinDisc = memo(function PinDisc({ icon, look, chosen }: PinDiscProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.halo, chosen && styles.chosen]}>
      <View style={[styles.disc, styles[look]]}>
        <Icon name={icon} size={18} tone={TONES[look]} />
      </View>
    </View>
  )
})

const useStyles = makeStyles(({ color, radius }) => ({
  halo: { padding: 2, borderRadius: radius.pill },
  chosen: { padding: 7, backgroundColor: withAlpha(color.accent, 0.28) },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: color.accent,
  },
  solid: { backgroundColor: color.accentFill },
  outline: { backgroundColor: color.tile },
  quiet: { backgroundColor: color.tray, borderColor: color.muted },
}))
