import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../theme'

export function MeDot(): ReactElement {
  return <View style={useStyles().dot} />
}

const useStyles = makeStyles(({ art }) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: art.white,
    backgroundColor: art.freeze,
  },
}))
