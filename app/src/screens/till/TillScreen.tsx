import type { ReactElement } from 'react'
import { Loaded } from '../../components'
import { t } from '../../i18n'
import { useRead } from '../../state'
import { BranchScreen } from './BranchScreen'
import { TillDesk } from './TillDesk'

function OwnersTill({ branchId }: { branchId: string }): ReactElement {
  return <Loaded read={useRead('GET /till', { branchId })}>{(setup) => <TillDesk setup={setup} />}</Loaded>
}

export function TillScreen({ branchId }: { branchId?: string }): ReactElement {
  return (
    <BranchScreen tight title={t('till.title')} branchId={branchId}>
      {(_, chosenId) => <OwnersTill key={chosenId} branchId={chosenId} />}
    </BranchScreen>
  )
}
