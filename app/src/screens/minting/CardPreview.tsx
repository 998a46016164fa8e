import type { ShopSummary } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { Row } from '../../components'
import { t } from '../../i18n'
import { StampCardFace } from '../inventory/StampCardFace'

const SHARE_STAMPED = 0.3

interface CardPreviewProps {
  shop: ShopSummary
  stampsRequired: number
  rewardName: string
}

/** The card as a customer sees it after a few visits. */
export function CardPreview({ shop, stampsRequired, rewardName }: CardPreviewProps): ReactElement {
  return (
    <>
      <StampCardFace
        shop={shop}
        stamps={Math.floor(stampsRequired * SHARE_STAMPED)}
        stampsRequired={stampsRequired}
      />
      <Row icon="gift" title={rewardName} subtitle={t('minting.card.for', { count: stampsRequired })} />
    </>
  )
}
