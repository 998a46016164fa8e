import type { ReactElement } from 'react'
import { Button, confirm, Row, Screen, Tray } from '../../components'
import { t } from '../../i18n'
import { act, endSession, toast, useMe } from '../../state'

async function deleteAccount(handle: string): Promise<void> {
  const agreed = await confirm({
    title: t('profile.deletion.question', { handle }),
    message: t('profile.deletion.final'),
    confirmLabel: t('profile.deletion.confirm'),
    danger: true,
  })
  if (!agreed || !(await act('DELETE /me')).ok) return
  endSession()
  toast(t('profile.deletion.done'))
}

export function DeleteAccountScreen(): ReactElement {
  const { handle, gold, silver, merchantId, partyId } = useMe()
  return (
    <Screen
      title={t('profile.deleteAccount')}
      intro={t('profile.deletion.intro')}
      footer={
        <Button variant="danger" label={t('profile.deleteAccount')} onPress={() => deleteAccount(handle)} />
      }
    >
      <Tray>
        <Row icon="package" title={t('profile.deletion.items')} subtitle={t('profile.deletion.itemsHint')} />
        <Row
          icon="disc"
          title={t('profile.deletion.gold')}
          subtitle={t('profile.deletion.goldHint', { gold: Math.max(0, gold), silver })}
        />
        {partyId !== null && (
          <Row icon="users" title={t('profile.deletion.party')} subtitle={t('profile.deletion.partyHint')} />
        )}
        {merchantId !== null && (
          <>
            <Row icon="home" title={t('profile.deletion.shop')} subtitle={t('profile.deletion.shopHint')} />
            <Row
              icon="credit-card"
              title={t('profile.deletion.subscription')}
              subtitle={t('profile.deletion.subscriptionHint')}
            />
          </>
        )}
        <Row icon="archive" title={t('profile.deletion.kept')} subtitle={t('profile.deletion.keptHint')} />
      </Tray>
    </Screen>
  )
}
