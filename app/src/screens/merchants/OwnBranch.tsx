import type { Branch } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { OwnShop } from './OwnShop'

interface OwnBranchProps {
  branchId: string
  children: (branch: Branch) => ReactElement
}

/** Opens a screen about one of the owner's branches, or says that it is closed. */
export function OwnBranch({ branchId, children }: OwnBranchProps): ReactElement {
  const title = t('merchants.branch.title')
  return (
    <OwnShop title={title}>
      {({ branches }) => {
        const branch = branches.find(({ id }) => id === branchId)
        if (branch) return children(branch)
        return (
          <Screen title={title}>
            <EmptyState
              icon="map-pin"
              title={t('merchants.branch.gone')}
              action={{ label: t('merchants.branches.title'), onPress: () => go.backTo('Branches') }}
            />
          </Screen>
        )
      }}
    </OwnShop>
  )
}
