import type { ReactNode } from 'react'
import { Button } from '../../components'
import { t } from '../../i18n'

interface MoreButtonProps {
  list: { hasMore: boolean; fetching: boolean; loadMore: () => void }
}

/** Pages a short list that sits above another, where scrolling cannot. */
export function MoreButton({ list }: MoreButtonProps): ReactNode {
  return (
    list.hasMore && (
      <Button
        variant="quiet"
        label={t('airdrops.showMore')}
        loading={list.fetching}
        onPress={list.loadMore}
      />
    )
  )
}
