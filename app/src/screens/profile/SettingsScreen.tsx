import { LANGUAGES, THEMES, type Language, type ThemeName } from '@stamp/core/rules/account'
import type { ReactElement } from 'react'
import { Button, Row, Screen, Section, Segmented, SwitchRow, Tray, Text } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, setPreferences, signOut, useMe, usePreferences } from '../../state'
import { ReminderRows } from '../check-in/reminder/ReminderRows'
import { PushRows } from '../inbox/PushRows'

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' }

/** It works offline too. The account's copy only sets up the next phone that signs in. */
function choose(change: { theme: ThemeName } | { language: Language }): void {
  setPreferences(change)
  void act('PATCH /me', change, { quiet: true })
}

export function SettingsScreen(): ReactElement {
  const me = useMe()
  const { theme, language } = usePreferences()
  const isMerchant = me.roles.includes('merchant')

  async function setMerchantMode(merchantMode: boolean): Promise<void> {
    const outcome = await act('PATCH /me', { merchantMode })
    if (outcome.ok && merchantMode && !me.merchantId) go.to('ShopSetup')
  }

  return (
    <Screen title={t('profile.settings')}>
      <Section title={t('profile.theme')}>
        <Segmented
          label={t('profile.theme')}
          options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={(next) => choose({ theme: next })}
        />
      </Section>
      <Section title={t('profile.language')}>
        <Segmented
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(next) => choose({ language: next })}
        />
      </Section>
      <Section title={t('profile.notifications')}>
        <Tray>
          <ReminderRows />
          <PushRows />
        </Tray>
      </Section>
      <Section title={t('profile.account')}>
        <Tray>
          <Row
            icon="at-sign"
            title={me.handle}
            subtitle={
              <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
                {me.email}
              </Text>
            }
            onPress={() => go.to('Handle')}
          />
          <SwitchRow
            icon="home"
            title={t('profile.merchantMode')}
            subtitle={t(me.merchantId ? 'profile.merchantModeOwnerHint' : 'profile.merchantModeHint')}
            value={isMerchant}
            onChange={setMerchantMode}
          />
          <Row
            icon="trash-2"
            tone="error"
            title={t('profile.deleteAccount')}
            onPress={() => go.to('DeleteAccount')}
          />
        </Tray>
      </Section>
      <Button variant="outline" icon="log-out" label={t('account.signOut')} onPress={signOut} />
    </Screen>
  )
}
