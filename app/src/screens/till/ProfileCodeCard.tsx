import { spacedCode } from '@stamp/core/rules/codes'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Spinner, Text } from '../../components'
import { QrCode } from '../../components/QrCode'
import { useBrightScreen } from '../../device/screen'
import { t } from '../../i18n'
import { useIsVisible, useMe, useOnline } from '../../state'
import { makeStyles } from '../../theme'
import { Paper, QR_SIZE } from '../../components/Paper'
import { useProfileCode } from './useProfileCode'

/** The code that a till gives stamps to. */
export function ProfileCodeCard(): ReactElement {
  const styles = useStyles()
  const { handle } = useMe()
  const online = useOnline()
  const { code, error, showAnother } = useProfileCode()
  useBrightScreen(useIsVisible())
  return (
    <Paper title={`@${handle}`} caption={t('till.code.show')}>
      <View style={styles.code}>
        {code ? (
          <>
            <QrCode value={code} size={QR_SIZE} label={t('till.code.qr')} />
            <Text variant="code" selectable center>
              {spacedCode(code)}
            </Text>
          </>
        ) : error ? (
          <>
            <Text variant="strong" center>
              {error.message}
            </Text>
            <Button small variant="quiet" label={t('common.retry')} onPress={showAnother} />
          </>
        ) : (
          <Spinner />
        )}
      </View>
      {code && !online && (
        <>
          <Text variant="caption" center>
            {t('till.code.offline')}
          </Text>
          <Button
            small
            variant="quiet"
            icon="refresh-cw"
            label={t('till.code.another')}
            onPress={showAnother}
          />
        </>
      )}
    </Paper>
  )
}

const useStyles = makeStyles(({ space }) => ({
  code: { minHeight: QR_SIZE + space.xxl, alignItems: 'center', justifyContent: 'center' },
}))
