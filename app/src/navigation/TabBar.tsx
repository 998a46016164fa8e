import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, Touchable, type IconName } from '../components'
import { useBottomGap } from '../components/insets'
import { t } from '../i18n'
import { usePreferences } from '../state'
import { makeStyles, TAB_BAR } from '../theme'
import { navigator, TABS, type TabName } from './go'

const ICONS: Record<TabName, IconName> = {
  Map: 'map',
  Inventory: 'package',
  Quests: 'flag',
  Market: 'shopping-bag',
  Profile: 'user',
}

export const TabBar = memo(function TabBar({ current }: { current: number }): ReactElement {
  const styles = useStyles()
  const bottom = useBottomGap()
  const { language } = usePreferences()
  return (
    <View key={language} style={[styles.bar, { bottom }]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={TAB_BAR.frost} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((name, index) => {
          const selected = current === index
          const color = selected ? TAB_BAR.active : TAB_BAR.inactive
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={t(`tab.${name}`)}
              onPress={() => navigator.navigate(name)}
              style={styles.tab}
            >
              <Icon name={ICONS[name]} size={22} color={color} />
              <Text
                variant={selected ? 'label' : 'caption'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[styles.label, { color }]}
              >
                {t(`tab.${name}`)}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
})

const useStyles = makeStyles(({ space, type }) => ({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TAB_BAR.height,
    overflow: 'hidden',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: TAB_BAR.outline,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: type.tag.fontSize },
}))
