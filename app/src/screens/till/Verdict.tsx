import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Card, IconButton, Text } from '../../components'
import { t } from '../../i18n'
import { makeStyles, type Tone } from '../../theme'

/** Past these, a refusal or a handle is set smaller, to fit the narrowest phone. */
const LONGEST_TITLE = 44
const LONGEST_WORD = 13

interface VerdictProps {
  mark: ReactNode
  title: string
  /** Continues the title in smaller type, so that the verdict itself is read at a glance. */
  subject?: string
  detail?: string
  tone?: Extract<Tone, 'text' | 'accent' | 'error'>
  onClose: () => void
  children?: ReactNode
}

/** The card that answers a code. A screen reader says it as it appears. */
export function Verdict(props: VerdictProps): ReactElement {
  const { mark, title, subject, detail, tone, onClose, children } = props
  const isLong = title.length > LONGEST_TITLE || title.split(' ').some((word) => word.length > LONGEST_WORD)
  const styles = useStyles()
  return (
    <Card highlighted style={tone === 'error' && styles.refused}>
      <View style={styles.head}>
        {mark}
        <View role="alert" aria-live="assertive" style={styles.texts}>
          <Text variant={isLong ? 'button' : 'name'} tone={tone}>
            {title}
            {subject !== undefined && <Text variant="input">{subject}</Text>}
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
