import { LANGUAGES, THEMES } from '@stamp/core/rules/account'
import { useState, type ReactElement } from 'react'
import { Button, confirm, Dialog, Loaded, Pill, Screen, Segmented, Text } from '../../components'
import { t } from '../../i18n'
import { act, endSession, setPreferences, usePreferences, useRead } from '../../state'
import { TillDesk } from './TillDesk'

async function unpair(): Promise<void> {
  const question = {
    title: t('till.device.unpairTitle'),
    message: t('till.device.unpairHint'),
    confirmLabel: t('till.device.unpair'),
    danger: true,
  }
  if ((await confirm(question)) && (await act('POST /devices/unpair')).ok) endSession()
}

function DeviceSettings({
  title,
  about,
  onClose,
}: {
  title: string
  about: string
  onClose: () => void
}): ReactElement {
  const { theme, language } = usePreferences()
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button variant="danger" label={t('till.device.unpair')} onPress={unpair} />}
    >
      <Text tone="muted">{about}</Text>
      <Segmented
        label={t('till.device.theme')}
        options={THEMES.map((value) => ({ value, label: t(`till.device.${value}`) }))}
        value={theme}
        onChange={(next) => setPreferences({ theme: next })}
      />
      <Segmented
        label={t('till.device.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`till.device.${value}`) }))}
        value={language}
        onChange={(next) => setPreferences({ language: next })}
      />
    </Dialog>
  )
}

/** All that a paired staff device shows. */
export function DeviceTill(): ReactElement {
  const device = useRead('GET /devices/me')
  const till = useRead('GET /till', device.data ?? null)
  const [showsSettings, setShowsSettings] = useState(false)
  const setup = till.data
  return (
    <Screen
      title={t('till.title')}
      action={
        setup && (
          <Pill
            icon="settings"
            label={setup.branchName}
            spokenLabel={t('till.device.settings')}
            onPress={() => setShowsSettings(true)}
          />
        )
      }
    >
      {device.data ? (
        <Loaded read={till}>{(found) => <TillDesk setup={found} />}</Loaded>
      ) : (
        <Loaded read={device}>{() => null}</Loaded>
      )}
      {setup && showsSettings && (
        <DeviceSettings
          title={setup.deviceLabel ?? ''}
          about={t('till.device.about', { shop: setup.merchantName, branch: setup.branchName })}
          onClose={() => setShowsSettings(false)}
        />
      )}
    </Screen>
  )
}
