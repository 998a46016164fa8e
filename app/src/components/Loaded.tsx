import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { t } from '../i18n'
import { useOnline, type Read } from '../state'
import { makeStyles, useTheme } from '../theme'
import { Banner } from './Banner'
import { EmptyState } from './EmptyState'

export function Spinner(): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={theme.color.accent} style={styles.spinner} />
  )
}

interface ReadProps<Data> {
  read: Read<Data>
  /** For one part of a screen: a failure is a single line, and an earlier answer is shown without a note. */
  inline?: boolean
}

/** What stands in for a read that has no answer yet: a spinner, or why it failed with a way to retry. */
export function Unloaded({ read, inline }: ReadProps<unknown>): ReactElement {
  const { error, refetch } = read
  if (!error) return <Spinner />
  const retry = { label: t('common.retry'), onPress: refetch }
  const isOffline = error.code === 'offline'
  const icon = isOffline ? 'wifi-off' : 'alert-triangle'
  if (inline) return <Banner tone="muted" icon={icon} message={error.message} action={retry} />
  return (
    <EmptyState
      icon={icon}
      title={isOffline ? error.message : t('common.loadFailed')}
      message={isOffline ? t('common.offlineHint') : error.message}
      action={retry}
    />
  )
}

/** Says so when the answer on screen could not be refreshed. */
export function StaleNote({ read }: { read: Read<unknown> }): ReactNode {
  const online = useOnline()
  if (read.data === undefined) return null
  if (!online) return <Banner tone="muted" icon="wifi-off" message={t('common.showingSaved')} />
  if (!read.error || read.fetching) return null
  return (
    <Banner
      tone="error"
      message={read.error.message}
      action={{ label: t('common.retry'), onPress: read.refetch }}
    />
  )
}

/** Draws a read's answer, and its loading, failed and offline states. */
export function Loaded<Data>({
  read,
  inline,
  children,
}: ReadProps<Data> & { children: (data: Data) => ReactNode }): ReactElement {
  if (read.data === undefined) return <Unloaded read={read} inline={inline} />
  return (
    <>
      {!inline && <StaleNote read={read} />}
      {children(read.data)}
    </>
  )
}

const useStyles = makeStyles(({ space }) => ({ spinner: { padding: space.xl } }))
