import type { Branch } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { Dialog, Icon, Loaded, Row, Text } from '../../components'
import { formatDate, t, zonePlace } from '../../i18n'
import { act, useRead } from '../../state'

export function ZoneDialog({ branch, onClose }: { branch: Branch; onClose: () => void }): ReactElement {
  const ids = { id: branch.merchantId, branchId: branch.id }
  const zones = useRead('GET /merchants/:id/branches/:branchId/time-zones', ids)

  async function choose(timeZone: string): Promise<void> {
    if ((await act('PATCH /merchants/:id/branches/:branchId', { ...ids, timeZone })).ok) onClose()
  }

  return (
    <Dialog title={t('merchants.branch.zone')} onClose={onClose}>
      <Text tone="muted">{t('merchants.branch.zoneHint')}</Text>
      <Loaded inline read={zones}>
        {({ items }) =>
          items.map(({ timeZone, wallClock }) => {
            const chosen = timeZone === branch.timeZone
            return (
              <Row
                key={timeZone}
                role="radio"
                aria-checked={chosen}
                highlighted={chosen}
                title={zonePlace(timeZone)}
                subtitle={t('merchants.branch.zoneTime', { time: formatDate(wallClock, 'time') })}
                trailing={
                  <Icon name={chosen ? 'check-circle' : 'circle'} tone={chosen ? 'accent' : 'muted'} />
                }
                onPress={() => choose(timeZone)}
              />
            )
          })
        }
      </Loaded>
    </Dialog>
  )
}
