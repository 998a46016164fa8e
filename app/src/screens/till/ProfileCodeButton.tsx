import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'
import { Card } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { makeStyles, useTheme } from '../../theme'

/** Feather has no QR code, and its nearest icon reads as "full screen". */
const QR_GLYPH = 'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h3v3h-3zM21 14v.01M14 21v.01M21 18v3h-3'

export function ProfileCodeButton(): ReactElement {
  const styles = useStyles()
  const { color } = useTheme()
  return (
    <Card aria-label={t('checkIn.map.myCode')} onPress={() => go.to('ProfileCode')} style={styles.disc}>
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path
          d={QR_GLYPH}
          fill="none"
          stroke={color.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Card>
  )
}

const useStyles = makeStyles(({ radius, size }) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}))
