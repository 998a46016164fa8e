import type { Category } from '@stamp/core/rules/merchants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles, useTheme } from '../../theme'
import { Icon, type IconName } from '../Icon'
import { Picture } from './Picture'

export const CATEGORY_ICONS: Record<Category, IconName> = {
  cafe: 'coffee',
  food: 'pie-chart',
  bar: 'moon',
  books: 'book-open',
  beauty: 'scissors',
  fitness: 'activity',
  music: 'music',
  shop: 'shopping-bag',
}

interface ShopLogoProps {
  logoUrl: string | null
  category: Category
  size?: number
}

/** A shop's logo, or else the icon of its category, lime on black in both themes. */
export function ShopLogo({ logoUrl, category, size = 44 }: ShopLogoProps): ReactElement {
  const { art, color } = useTheme()
  const styles = useStyles()
  const icon = (
    <View style={[styles.plate, { width: size, height: size, borderRadius: size * 0.26 }]}>
      <Icon name={CATEGORY_ICONS[category]} size={Math.round(size * 0.48)} color={art.lime} />
    </View>
  )
  return <Picture url={logoUrl} size={size} frame={color.outline} fallback={icon} />
}

const useStyles = makeStyles(({ art, color }) => ({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: art.black,
    borderWidth: 1,
    borderColor: color.cardOutline,
  },
}))
