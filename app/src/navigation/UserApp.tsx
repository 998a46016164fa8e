import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { Button, Screen } from '../components'
import { Unloaded } from '../components/Loaded'
import { t } from '../i18n'
import { Onboarding } from '../screens/account/Onboarding'
import { Splash } from '../screens/account/Splash'
import { signOut, useRead } from '../state'
import { openOfflineCache } from '../state/offline-cache'
import { MeContext } from '../state/session'
import { OFFLINE_READS } from './areas'
import { go } from './go'
import { Navigator } from './Navigator'

function Account(): ReactElement {
  const me = useRead('GET /me')
  const [opensShop, setOpensShop] = useState(false)
  const openFirstScreen = useCallback(() => opensShop && go.to('ShopSetup'), [opensShop])

  if (!me.data && !me.error) return <Splash />
  if (!me.data) {
    return (
      <Screen footer={<Button variant="quiet" label={t('account.signOut')} onPress={signOut} />}>
        <Unloaded read={me} />
      </Screen>
    )
  }
  return (
    <MeContext value={me.data}>
      {me.data.onboarded ? (
        <Navigator onReady={openFirstScreen} />
      ) : (
        <Onboarding onChooseRole={(role) => setOpensShop(role === 'merchant')} />
      )}
    </MeContext>
  )
}

/** Everything that a signed-in user sees. It waits for what the phone has saved, so it also opens offline. */
export function UserApp({ userId }: { userId: string }): ReactElement {
  const [cacheOpen, setCacheOpen] = useState(false)

  useEffect(() => {
    void openOfflineCache(userId, OFFLINE_READS).then(() => setCacheOpen(true))
  }, [userId])

  return cacheOpen ? <Account /> : <Splash />
}
