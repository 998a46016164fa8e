import { useState, type ReactElement } from 'react'
import { Button, Icon, Row, Screen, Section, Tray, useAppForm } from '../../components'
import { t } from '../../i18n'
import { act, signOut, useMe } from '../../state'
import { HANDLE_REFUSALS, HandleField } from './HandleField'

const ROLE_CHOICES = [
  { role: 'player', icon: 'map-pin' },
  { role: 'merchant', icon: 'home' },
] as const

type StartingRole = (typeof ROLE_CHOICES)[number]['role']

export function Onboarding({ onChooseRole }: { onChooseRole: (role: StartingRole) => void }): ReactElement {
  const me = useMe()
  const form = useAppForm({ handle: me.handle })
  const [chosen, setChosen] = useState<StartingRole>('player')
  const start = form.submit(({ handle }) => {
    onChooseRole(chosen)
    return act('PATCH /me', { handle, merchantMode: chosen === 'merchant', onboarded: true }, { quiet: true })
  }, HANDLE_REFUSALS)

  return (
    <Screen
      title={t('account.welcome')}
      intro={t('account.welcomeIntro')}
      form={form}
      onBack={signOut}
      footer={<Button label={t('common.continue')} onPress={start} />}
    >
      <HandleField form={form} />
      <Section title={t('account.roleQuestion')}>
        <Tray role="radiogroup" aria-label={t('account.roleQuestion')}>
          {ROLE_CHOICES.map(({ role, icon }) => (
            <Row
              key={role}
              role="radio"
              aria-checked={role === chosen}
              highlighted={role === chosen}
              icon={icon}
              title={t(`account.role.${role}`)}
              subtitle={t(`account.roleHint.${role}`)}
              trailing={role === chosen ? <Icon name="check-circle" /> : <Icon name="circle" tone="muted" />}
              onPress={() => setChosen(role)}
            />
          ))}
        </Tray>
      </Section>
    </Screen>
  )
}
