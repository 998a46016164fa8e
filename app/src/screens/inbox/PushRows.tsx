import type { ReactElement } from 'react'
import { Loaded, Row, SwitchRow } from '../../components'
import { raisePush } from '../../device/push'
import { t } from '../../i18n'
import { act, useRead } from '../../state'

export function PushRows(): ReactElement {
  const settings = useRead('GET /me/notifications')
  return (
    <>
      <Loaded inline read={settings}>
        {({ gift, sale }) => (
          <>
            <SwitchRow
              icon="gift"
              title={t('inbox.pushGifts')}
              value={gift}
              onChange={(on) => act('PATCH /me/notifications', { gift: on })}
            />
            <SwitchRow
              icon="tag"
              title={t('inbox.pushSales')}
              value={sale}
              onChange={(on) => act('PATCH /me/notifications', { sale: on })}
            />
          </>
        )}
      </Loaded>
      <Row
        icon="send"
        title={t('inbox.sendTest')}
        subtitle={t('inbox.pushHint')}
        trailing={false}
        onPress={() => raisePush({ kind: 'test' })}
      />
    </>
  )
}
