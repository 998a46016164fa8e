import type { Device } from '@stamp/core/contract/till'
import { LIMITS } from '@stamp/core/rules/limits'
import { PLANS } from '@stamp/core/rules/plans'
import { useState, type ReactElement, type ReactNode } from 'react'
import {
  Banner,
  Button,
  confirm,
  Dialog,
  EmptyState,
  Loaded,
  Row,
  Text,
  TextField,
  Tray,
  useAppForm,
} from '../../components'
import { formatDate, formatDuration, t } from '../../i18n'
import { act, toast, useNow, useRead, type Outcome } from '../../state'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { AtBranch } from './AtBranch'

interface LabelDialogProps {
  title: string
  label: string
  action: string
  onSave: (label: string) => Promise<Outcome<unknown>>
  onClose: () => void
  children?: ReactNode
}

function LabelDialog({ title, label, action, onSave, onClose, children }: LabelDialogProps): ReactElement {
  const form = useAppForm<{ label: string }>({ label })
  const save = form.submit((values) => onSave(values.label))
  const buttons = (
    <>
      <Button label={action} onPress={save} />
      {children}
    </>
  )
  return (
    <Dialog title={title} onClose={onClose} footer={buttons}>
      <TextField
        form={form}
        name="label"
        label={t('till.devices.label')}
        hint={t('till.devices.labelHint')}
        required
        max={LIMITS.name}
        onSubmitEditing={save}
      />
      {form.problem !== undefined && <Banner tone="error" message={form.problem} />}
    </Dialog>
  )
}

interface Pairing {
  code: string
  expiresAt: string
}

function PairingDialog({
  pairing: { code, expiresAt },
  onClose,
}: {
  pairing: Pairing
  onClose: () => void
}): ReactElement {
  const left = Date.parse(expiresAt) - useNow(10_000).getTime()
  return (
    <Dialog title={t('till.pair.code')} onClose={onClose}>
      <Text>{t('till.devices.howToPair', { button: t('account.pairDevice') })}</Text>
      <Text variant="code" tone={left > 0 ? 'accent' : 'muted'} selectable center>
        {`${code.slice(0, 4)} ${code.slice(4)}`}
      </Text>
      <Text variant="caption" center>
        {left > 0 ? t('till.devices.codeLasts', { time: formatDuration(left) }) : t('till.devices.codeOver')}
      </Text>
    </Dialog>
  )
}

type Open =
  | { is: 'naming' }
  | { is: 'pairing'; pairing: Pairing; knownIds: string[] }
  | { is: 'editing'; device: Device }

function BranchDevices({ id, branchId }: { id: string; branchId: string }): ReactElement {
  const read = useRead('GET /merchants/:id/branches/:branchId/devices', { id, branchId })
  const [open, setOpen] = useState<Open>()
  const close = (): void => setOpen(undefined)
  const ids = read.data?.items.map((device) => device.id) ?? []
  if (open?.is === 'pairing' && ids.some((deviceId) => !open.knownIds.includes(deviceId))) close()

  async function askForCode(label: string): Promise<Outcome<unknown>> {
    const asked = await act(
      'POST /merchants/:id/branches/:branchId/pairing-codes',
      { id, branchId, label },
      { quiet: true },
    )
    if (asked.ok) setOpen({ is: 'pairing', pairing: asked.data, knownIds: ids })
    return asked
  }

  async function rename(deviceId: string, label: string): Promise<Outcome<unknown>> {
    const renamed = await act(
      'PATCH /merchants/:id/devices/:deviceId',
      { id, deviceId, label },
      { quiet: true },
    )
    if (renamed.ok) close()
    return renamed
  }

  async function revoke({ id: deviceId, label }: Device): Promise<void> {
    const question = {
      title: t('till.devices.revokeTitle', { label }),
      message: t('till.devices.revokeHint'),
      confirmLabel: t('till.devices.revoke'),
      danger: true,
    }
    if (
      !(await confirm(question)) ||
      !(await act('DELETE /merchants/:id/devices/:deviceId', { id, deviceId })).ok
    )
      return
    close()
    toast(t('till.devices.revoked', { label }))
  }

  return (
    <>
      <Loaded read={read}>
        {({ items, limit }) => (
          <>
            <Text tone="muted">{t('till.devices.intro', { used: items.length, limit })}</Text>
            {items.length === 0 ? (
              <EmptyState
                icon="tablet"
                title={t('till.devices.empty')}
                message={t('till.devices.emptyHint')}
              />
            ) : (
              <Tray>
                {items.map((device) => (
                  <Row
                    key={device.id}
                    icon="tablet"
                    title={device.label}
                    subtitle={t('till.devices.pairedOn', { date: formatDate(device.linkedAt) })}
                    onPress={() => setOpen({ is: 'editing', device })}
                  />
                ))}
              </Tray>
            )}
            {items.length < limit ? (
              <Button icon="plus" label={t('till.devices.pair')} onPress={() => setOpen({ is: 'naming' })} />
            ) : (
              <UpgradeBanner
                reason={t('till.devices.full')}
                canUpgrade={limit < PLANS.pro.devicesPerBranch}
              />
            )}
          </>
        )}
      </Loaded>
      {open?.is === 'naming' && (
        <LabelDialog
          title={t('till.devices.pair')}
          label={t('till.devices.firstLabel', { number: ids.length + 1 })}
          action={t('till.devices.getCode')}
          onSave={askForCode}
          onClose={close}
        />
      )}
      {open?.is === 'pairing' && <PairingDialog pairing={open.pairing} onClose={close} />}
      {open?.is === 'editing' && (
        <LabelDialog
          title={open.device.label}
          label={open.device.label}
          action={t('common.save')}
          onSave={(label) => rename(open.device.id, label)}
          onClose={close}
        >
          <Button variant="danger" label={t('till.devices.revoke')} onPress={() => revoke(open.device)} />
        </LabelDialog>
      )}
    </>
  )
}

export function DevicesScreen({ branchId }: { branchId: string }): ReactElement {
  return (
    <AtBranch title={t('till.devices.title')} branchId={branchId}>
      {(merchantId, chosenId) => <BranchDevices key={chosenId} id={merchantId} branchId={chosenId} />}
    </AtBranch>
  )
}
