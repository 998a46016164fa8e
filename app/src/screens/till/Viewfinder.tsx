import { useState, type ReactElement, type Ref } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Button, Icon, Text } from '../../components'
import { Camera, useCameraAccess, type Shutter } from '../../device/camera'
import { t } from '../../i18n'
import { useIsVisible } from '../../state'
import { makeStyles, useTheme } from '../../theme'

const CORNERS =
  'M4 32V18A14 14 0 0 1 18 4h14M68 4h14a14 14 0 0 1 14 14v14M96 68v14a14 14 0 0 1-14 14H68M32 96H18A14 14 0 0 1 4 82V68'
/** What the header, the tabs and a customer's card need, so that its button is never below the fold. */
const ROOM_FOR_CARD = 520

interface ViewfinderProps {
  ref?: Ref<Shutter>
  onQr?: (text: string) => void
  /** A result is showing below. */
  compact: boolean
}

export function Viewfinder({ ref, onQr, compact }: ViewfinderProps): ReactElement {
  const styles = useStyles()
  const { art } = useTheme()
  const screen = useWindowDimensions()
  const visible = useIsVisible()
  const access = useCameraAccess()
  const [isBroken, setBroken] = useState(false)
  const height = compact ? Math.min(268, Math.max(72, screen.height - ROOM_FOR_CARD)) : 268

  if (isBroken || access.state === 'unasked' || access.state === 'denied') {
    const reason = isBroken ? 'broken' : access.state === 'denied' ? 'denied' : 'unasked'
    return (
      <View style={[styles.frame, styles.notice]}>
        <Icon name={reason === 'unasked' ? 'camera' : 'camera-off'} size={28} />
        <Text center>{t(`till.camera.${reason}`)}</Text>
        <Button
          small
          label={t(isBroken ? 'common.retry' : 'till.camera.allow')}
          onPress={isBroken ? () => setBroken(false) : access.request}
        />
      </View>
    )
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('till.camera.view')}
      style={[styles.frame, styles.lens, { height }]}
    >
      {visible && access.state === 'granted' && (
        <Camera ref={ref} onQr={onQr} onBroken={() => setBroken(true)} />
      )}
      <View>
        <Svg width={height * 0.62} height={height * 0.62} viewBox="0 0 100 100">
          <Path d={CORNERS} fill="none" stroke={art.lime} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ art, color, radius, space }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.tray },
  lens: { borderWidth: 1, borderColor: color.outline, backgroundColor: art.black },
  notice: { gap: space.md, padding: space.xl, backgroundColor: color.tray },
}))
