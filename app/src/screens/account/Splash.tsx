import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { Text } from '../../components/Text'
import { t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'
import { BrandMark } from './BrandMark'

export function Splash(): ReactElement {
  const styles = useStyles()
  const { color } = useTheme()
  return (
    <LinearGradient colors={[color.page, color.page, color.tray]} style={styles.splash}>
      <BrandMark size={120} />
      <Text variant="title">{t('common.appName')}</Text>
    </LinearGradient>
  )
}

const useStyles = makeStyles(({ space }) => ({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
}))
