import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { makeStyles } from '../../theme'

const TURNS = ['0deg', '22.5deg', '45deg', '67.5deg']

/** A map pin on a seal, whose teeth are the corners of four turned squares. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const styles = useStyles()
  const side = size * 0.76
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
      {TURNS.map((rotate) => (
        <View
          key={rotate}
          style={[
            styles.square,
            { width: side, height: side, borderRadius: size / 14, transform: [{ rotate }] },
          ]}
        />
      ))}
      <View>
        <Icon name="map-pin" size={size * 0.44} tone="onAccent" />
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ color }) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', backgroundColor: color.accentFill },
}))
