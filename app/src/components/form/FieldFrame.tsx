import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../theme'
import { Text } from '../Text'

/** Tells the form of an error that a field is showing, and gives the way to take it back. */
export type MarkField = (summary: string) => () => void

export const MarkFieldContext = createContext<MarkField | undefined>(undefined)

interface FieldFrameProps {
  label: string
  hint?: string
  error?: string
  children: ReactNode
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const styles = useStyles()
  const markField = use(MarkFieldContext)
  useEffect(() => (error ? markField?.(`${label}: ${error}`) : undefined), [markField, label, error])
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="assertive" variant="label" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}

const useStyles = makeStyles(() => ({ field: { gap: 6 } }))
