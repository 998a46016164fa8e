import type { Merchant } from '@stamp/core/contract/merchants'
import { distanceM } from '@stamp/core/rules/distance'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Pill, Text } from '../../components'
import { CATEGORY_ICONS, ShopLogo } from '../../components/art'
import { formatDistance, t } from '../../i18n'
import { usePosition } from '../../state/position'
import { makeStyles, useTheme } from '../../theme'

const LOGO_SIZE = 76
const AWNING_HEIGHT = 64
const AWNING_STRIPES = Array.from({ length: 9 }, (_, index) => index)

/** A shop front: the logo hangs from a striped awning. */
export function ShopHero({ shop }: { shop: Merchant }): ReactElement {
  const styles = useStyles()
  const { art } = useTheme()
  const { fix } = usePosition(false)
  const { name, category, logoUrl, description, branches } = shop
  const nearestM =
    fix && branches.length > 0 ? Math.min(...branches.map((branch) => distanceM(fix, branch))) : null
  const [onlyBranch] = branches.length === 1 ? branches : []
  return (
    <View style={styles.hero}>
      <View style={styles.awning}>
        {AWNING_STRIPES.map((stripe) => (
          <LinearGradient
            key={stripe}
            colors={stripe % 2 === 0 ? [art.limeDeep, art.lime] : [art.silver, art.white]}
            style={styles.stripe}
          />
        ))}
      </View>
      <View style={styles.front}>
        <View style={styles.sign}>
          <ShopLogo logoUrl={logoUrl} category={category} size={LOGO_SIZE} />
        </View>
        <Text variant={name.length > 20 ? 'name' : 'title'} role="heading" aria-level={1} center>
          {name}
        </Text>
        <View style={styles.facts}>
          <Pill icon={CATEGORY_ICONS[category]} label={t(`merchants.category.${category}`)} />
          <Pill
            icon="map-pin"
            label={onlyBranch?.city ?? t('merchants.branchCount', { count: branches.length })}
          />
          {nearestM !== null && <Pill icon="navigation" label={formatDistance(nearestM)} />}
        </View>
        {description !== '' && (
          <Text tone="muted" center>
            {description}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  hero: { overflow: 'hidden', borderRadius: radius.tray, backgroundColor: color.tray },
  awning: { flexDirection: 'row', height: AWNING_HEIGHT },
  stripe: { flex: 1, borderBottomLeftRadius: radius.pill, borderBottomRightRadius: radius.pill },
  front: { alignItems: 'stretch', gap: space.md, padding: space.lg, paddingTop: 0 },
  sign: {
    alignSelf: 'center',
    marginTop: -LOGO_SIZE / 2,
    padding: space.xs,
    borderRadius: radius.tray + space.xs,
    backgroundColor: color.tray,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
}))
