import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Card, IconButton, Text } from '../../components'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'

interface VerdictProps {
  mark: ReactNode
  title: string
  detail?: string
  refused?: boolean
  onClose: () => void
  children?: ReactNode
}

/** The card that answers a code. A screen reader says it as it appears. */
export function Verdict({ mark, title, detail, refused, onClose, children }: VerdictProps): ReactElement {
  const styles = useStyles()
  return (
    <Card highlighted style={refused && styles.refused}>
      <View style={styles.head}>
        {mark}
        <View role="alert" aria-live="assertive" style={styles.texts}>
          <Text variant={title.length > 44 ? 'button' : 'name'} tone={refused ? 'error' : 'text'}>
            {title}
          </Text>
          {detail ? <Text tone="muted">{detail}</Text> : null}
        </View>
        <View style={styles.close}>
          <IconButton plain icon="x" label={t('till.next')} onPress={onClose} />
        </View>
      </View>
      {children}
    </Card>
  )
}

const useStyles = makeStyles(({ color, space }) => ({
  refused: { borderColor: color.error },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  close: { alignSelf: 'flex-start', marginHorizontal: -space.sm, marginVertical: -space.xs },
}))
