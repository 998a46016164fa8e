import type { ReactElement } from 'react'
import { Loaded } from '../../components'
import { t } from '../../i18n'
import { useRead } from '../../state'
import { AtBranch } from './AtBranch'
import { TillDesk } from './TillDesk'

function OwnersTill({ branchId }: { branchId: string }): ReactElement {
  return <Loaded read={useRead('GET /till', { branchId })}>{(setup) => <TillDesk setup={setup} />}</Loaded>
}

export function TillScreen({ branchId }: { branchId?: string }): ReactElement {
  return (
    <AtBranch tight title={t('till.title')} branchId={branchId}>
      {(_, chosenId) => <OwnersTill key={chosenId} branchId={chosenId} />}
    </AtBranch>
  )
}
