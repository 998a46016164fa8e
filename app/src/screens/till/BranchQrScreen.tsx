import type { PrintedLink } from '@stamp/core/contract/till'
import type { ReactElement } from 'react'
import { Button, confirm, Loaded, Text } from '../../components'
import { Paper, QR_SIZE } from '../../components/Paper'
import { QrCode } from '../../components/QrCode'
import { printPage } from '../../device/print'
import { shareText } from '../../device/share'
import { t } from '../../i18n'
import { act, serverUrl, toast, useRead } from '../../state'
import { AtBranch } from './AtBranch'
import { posterHtml } from './poster'

function Poster({ printed }: { printed: PrintedLink }): ReactElement {
  const { merchantId: id, branchId } = printed
  const link = serverUrl(printed.url)

  async function print(): Promise<void> {
    await printPage(await posterHtml(printed, link)).catch(() => toast(t('till.qr.printFailed'), 'error'))
  }

  async function share(): Promise<void> {
    if ((await shareText(link)) === 'copied') toast(t('till.qr.copied'))
  }

  async function renew(): Promise<void> {
    const question = {
      title: t('till.qr.renewTitle'),
      message: t('till.qr.renewHint'),
      confirmLabel: t('till.qr.renew'),
      danger: true,
    }
    if (!(await confirm(question))) return
    if ((await act('POST /merchants/:id/branches/:branchId/qr/renew', { id, branchId })).ok)
      toast(t('till.qr.renewed'))
  }

  return (
    <>
      <Text tone="muted">{t('till.qr.intro')}</Text>
      <Paper title={printed.merchantName} caption={printed.branchName}>
        <QrCode value={link} size={QR_SIZE} label={t('till.qr.label', { branch: printed.branchName })} />
        <Text variant="button" center>
          {t('till.qr.call')}
        </Text>
      </Paper>
      <Button icon="printer" label={t('till.qr.print')} onPress={print} />
      <Button variant="outline" icon="share" label={t('till.qr.share')} onPress={share} />
      <Button variant="quiet" icon="refresh-cw" label={t('till.qr.renew')} onPress={renew} />
    </>
  )
}

function BranchQr({ id, branchId }: { id: string; branchId: string }): ReactElement {
  const read = useRead('GET /merchants/:id/branches/:branchId/qr', { id, branchId })
  return <Loaded read={read}>{(printed) => <Poster printed={printed} />}</Loaded>
}

export function BranchQrScreen({ branchId }: { branchId: string }): ReactElement {
  return (
    <AtBranch title={t('till.qr.title')} branchId={branchId}>
      {(merchantId, chosenId) => <BranchQr id={merchantId} branchId={chosenId} />}
    </AtBranch>
  )
}
