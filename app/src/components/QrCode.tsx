import type { ReactElement } from 'react'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { PAPER } from '../theme/art'

/** Ten characters fit version 1, which has no alignment mark and fails in tilted photos. A space makes it version 2. */
const SHORTEST_TEXT = 11
/** Four modules of version 2's 25, and more than four of any denser code. */
const MARGIN = 4 / 25

interface QrCodeProps {
  value: string
  /** The side of the white square, margin included. */
  size: number
  /** What a screen reader says. */
  label: string
}

export function QrCode({ value, size, label }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={value.padEnd(SHORTEST_TEXT)}
        ecl="H"
        size={size}
        quietZone={size * MARGIN}
        color={PAPER.ink}
        backgroundColor={PAPER.sheet}
      />
    </View>
  )
}
