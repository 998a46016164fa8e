import type { ReactNode } from 'react'
import { Button } from './Button'
import { t } from '../i18n'

/** The next page of a short list that sits among other content. */
export function ShowMore({
  read,
}: {
  read: { hasMore: boolean; fetching: boolean; loadMore: () => void }
}): ReactNode {
  return (
    read.hasMore && (
      <Button
        small
        variant="quiet"
        label={t('common.showMore')}
        loading={read.fetching}
        onPress={read.loadMore}
      />
    )
  )
}
