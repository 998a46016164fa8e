import { cleanEmail, isEmail } from '@stamp/core/rules/account'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { TextField } from '../../components/form/fields'
import { useAppForm } from '../../components/form/useAppForm'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { refusalText, t } from '../../i18n'
import { useStatus } from '../../state/store'
import { makeStyles } from '../../theme'
import { BrandMark } from './BrandMark'
import { sendCode, type SentCode } from './send-code'

interface EmailStepProps {
  initialEmail: string
  onSent: (sent: SentCode) => void
  onPairDevice: () => void
}

export function EmailStep({ initialEmail, onSent, onPairDevice }: EmailStepProps): ReactElement {
  const styles = useStyles()
  const endedBy = useStatus((status) => status.endedBy)
  const form = useAppForm({ email: initialEmail })
  const send = form.submit(
    async ({ email }) => {
      const outcome = await sendCode(cleanEmail(email))
      if (outcome.ok) onSent(outcome.data)
      return outcome
    },
    { 'email-invalid': 'email', 'mail-failed': 'email' },
  )

  return (
    <Screen>
      <View style={styles.brand}>
        <BrandMark size={104} />
        <Text variant="hero" center>
          {t('common.appName')}
        </Text>
        <Text tone="muted" center>
          {t('account.tagline')}
        </Text>
      </View>
      {endedBy && <Banner tone="error" message={refusalText(endedBy)} />}
      <TextField
        form={form}
        name="email"
        label={t('account.email')}
        hint={t('account.emailHint')}
        placeholder={t('account.emailExample')}
        check={(email) => (isEmail(email) ? null : refusalText('email-invalid'))}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      {form.problem !== undefined && <Banner tone="error" message={form.problem} />}
      <Button
        label={t(form.problem ? 'common.retry' : 'account.sendCode')}
        loading={form.formState.isSubmitting}
        onPress={send}
      />
      <View style={styles.foot}>
        <Button small variant="quiet" icon="tablet" label={t('account.pairDevice')} onPress={onPairDevice} />
      </View>
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  brand: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  foot: { flexGrow: 2, justifyContent: 'flex-end' },
}))
