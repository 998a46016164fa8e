import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../components'
import { Unloaded } from '../../components/Loaded'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { isUnanswered, type Read } from '../../state'

interface UnavailableProps {
  title: string
  read: Read<unknown>
  /** The tab to offer once the server has said that the thing is gone. */
  tab: 'Market' | 'Inventory'
}

/** A screen whose read has no answer. A refusal is final here, so it offers a way on and not a retry. */
export function Unavailable({ title, read, tab }: UnavailableProps): ReactElement {
  const { error } = read
  return (
    <Screen title={title}>
      {error && !isUnanswered(error) ? (
        <EmptyState
          icon="slash"
          title={t('market.unavailable')}
          message={error.message}
          action={{ label: t(`market.goTo.${tab}`), onPress: () => go.to(tab) }}
        />
      ) : (
        <Unloaded read={read} />
      )}
    </Screen>
  )
}
