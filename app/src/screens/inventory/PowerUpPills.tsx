import type { ActivePowerUps } from '@stamp/core/contract/inventory'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Pill } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { makeStyles } from '../../theme'

/** Each active power-up, leading to where it will act. */
export function PowerUpPills({ powerUps }: { powerUps: ActivePowerUps }): ReactElement | null {
  const styles = useStyles()
  const { freezes, doubleXp, extraCheckIn, doubleStampsAt } = powerUps
  if (freezes === 0 && !doubleXp && !extraCheckIn && doubleStampsAt.length === 0) return null
  return (
    <View style={styles.pills}>
      {freezes > 0 && (
        <Pill
          icon="shield"
          tone="freeze"
          label={t('inventory.powerUp.freezes', { count: freezes })}
          onPress={() => go.to('Streak')}
        />
      )}
      {doubleXp && <Pill icon="zap" label={t('inventory.powerUp.doubleXp')} onPress={() => go.to('Map')} />}
      {extraCheckIn && (
        <Pill icon="map-pin" label={t('inventory.powerUp.extraCheckIn')} onPress={() => go.to('Map')} />
      )}
      {doubleStampsAt.map((shop) => (
        <Pill
          key={shop.id}
          icon="copy"
          label={t('inventory.powerUp.doubleStamps', { shop: shop.name })}
          onPress={() => go.to('StampCard', { merchantId: shop.id })}
        />
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}))
