import { Component, type ReactNode } from 'react'
import { t } from '../i18n'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

interface Props {
  children: ReactNode
  onRetry?: () => void
}

/** One lies around each screen and one around the app, so a crash never leaves a blank page. */
export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  private readonly retry = (): void => {
    this.props.onRetry?.()
    this.setState({ crashed: false })
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="alert-triangle"
          title={t('common.crashTitle')}
          message={t('common.crashHint')}
          action={{ label: t('common.retry'), onPress: this.retry }}
        />
      </Screen>
    )
  }
}
