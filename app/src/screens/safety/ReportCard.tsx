import type { Report } from '@stamp/core/contract/safety'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Card, confirm, Text } from '../../components'
import { formatDate, t } from '../../i18n'
import { act, serverUrl, toast } from '../../state'
import { makeStyles } from '../../theme'

async function suspend({ accountId, accountHandle: handle }: Report): Promise<void> {
  const agreed = await confirm({
    title: t('safety.suspendTitle', { handle }),
    message: t('safety.suspendEffect'),
    confirmLabel: t('safety.suspend'),
    danger: true,
  })
  if (agreed && (await act('POST /users/:id/suspend', { id: accountId })).ok)
    toast(t('safety.suspended', { handle }))
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles()
  const { targetKind, targetName, targetText, targetImageUrl, state } = report
  return (
    <Card>
      <Text variant="tag" tone="accent">
        {t(`safety.target.${targetKind}`)} · {t(`safety.category.${report.category}`)}
      </Text>
      <View>
        <Text variant="name">{targetKind === 'user' ? `@${targetName}` : targetName}</Text>
        {targetName !== report.accountHandle && (
          <Text variant="caption">{t('safety.account', { handle: report.accountHandle })}</Text>
        )}
      </View>
      {targetImageUrl !== null && (
        <Image
          source={serverUrl(targetImageUrl)}
          alt={targetName}
          contentFit="contain"
          style={styles.picture}
        />
      )}
      {targetText !== '' && <Text tone="muted">{targetText}</Text>}
      <View style={styles.quote}>
        {report.reason !== '' && <Text>{report.reason}</Text>}
        <Text variant="caption">
          {t('safety.reportedBy', {
            handle: report.reporterHandle,
            date: formatDate(report.at, 'dayAndTime'),
          })}
        </Text>
      </View>
      {state === 'open' ? (
        <View style={styles.actions}>
          <Button
            small
            variant="outline"
            label={t('safety.dismiss')}
            style={styles.action}
            onPress={() => act('POST /reports/:id/dismiss', { id: report.id })}
          />
          <Button
            small
            variant="danger"
            label={t('safety.suspend')}
            style={styles.action}
            onPress={() => suspend(report)}
          />
        </View>
      ) : (
        <Text variant="strong">{t(`safety.outcome.${state}`)}</Text>
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  picture: { width: 120, height: 120, borderRadius: radius.inner },
  quote: { gap: space.xs, padding: 10, borderRadius: radius.inner, backgroundColor: color.tray },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
}))
