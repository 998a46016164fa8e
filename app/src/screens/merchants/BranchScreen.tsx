import type { Branch } from '@stamp/core/contract/merchants'
import { useState, type ReactElement } from 'react'
import { Button, confirm, Row, Screen, Tray } from '../../components'
import { t, zonePlace } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'
import { OwnBranch } from './OwnBranch'
import { ZoneDialog } from './ZoneDialog'

async function closeBranch({ id, merchantId, name }: Branch): Promise<void> {
  const agreed = await confirm({
    title: t('merchants.branch.closeTitle', { name }),
    message: t('merchants.branch.closeMessage'),
    confirmLabel: t('merchants.branch.closeConfirm'),
    danger: true,
  })
  if (!agreed) return
  const result = await act('DELETE /merchants/:id/branches/:branchId', { id: merchantId, branchId: id })
  if (!result.ok) return
  toast(t('merchants.branch.closed'))
  go.backTo('Branches')
}

function BranchMenu({ branch }: { branch: Branch }): ReactElement {
  const [choosingZone, setChoosingZone] = useState(false)
  const here = { branchId: branch.id }
  return (
    <Screen title={branch.name} intro={`${branch.address}, ${branch.city}`}>
      <Tray>
        <Row icon="maximize" title={t('merchants.dashboard.openTill')} onPress={() => go.to('Till', here)} />
        <Row icon="tablet" title={t('merchants.dashboard.devices')} onPress={() => go.to('Devices', here)} />
        <Row
          icon="printer"
          title={t('merchants.dashboard.printedQr')}
          onPress={() => go.to('BranchQr', here)}
        />
      </Tray>
      <Tray>
        <Row
          icon="edit-3"
          title={t('merchants.branch.edit')}
          subtitle={t('merchants.branch.editHint')}
          onPress={() => go.to('BranchEditor', here)}
        />
        <Row
          icon="clock"
          title={t('merchants.branch.zone')}
          subtitle={zonePlace(branch.timeZone)}
          onPress={() => setChoosingZone(true)}
        />
      </Tray>
      <Button variant="danger" label={t('merchants.branch.close')} onPress={() => closeBranch(branch)} />
      {choosingZone && <ZoneDialog branch={branch} onClose={() => setChoosingZone(false)} />}
    </Screen>
  )
}

export function BranchScreen({ branchId }: { branchId: string }): ReactElement {
  return <OwnBranch branchId={branchId}>{(branch) => <BranchMenu branch={branch} />}</OwnBranch>
}
