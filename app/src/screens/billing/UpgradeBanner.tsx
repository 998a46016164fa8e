import type { ReactElement } from 'react'
import { Banner } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'

interface UpgradeBannerProps {
  /** The limit of the plan that is in the way. */
  reason: string
  /** False where no plan would help, or for someone who cannot buy one. */
  canUpgrade?: boolean
}

export function UpgradeBanner({ reason, canUpgrade = true }: UpgradeBannerProps): ReactElement {
  const upgrade = { label: t('billing.upgrade'), onPress: () => go.to('Plan') }
  return <Banner icon="lock" message={reason} action={canUpgrade ? upgrade : undefined} />
}
