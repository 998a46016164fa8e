import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { createElement, memo, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { InTabsContext } from '../components/insets'
import { t } from '../i18n'
import { usePreferences } from '../state'
import { useTheme } from '../theme'
import { OVERLAYS, SCREENS } from './areas'
import { framed } from './framed'
import { isTab, navigator, TABS } from './go'
import { linking } from './linking'
import { TabBar } from './TabBar'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

const ROUTES = SCREENS.map((entry) => ({ name: entry.name, component: framed(entry) }))
const TAB_ROUTES = TABS.flatMap((tab) => ROUTES.filter(({ name }) => name === tab))
const STACK_ROUTES = ROUTES.filter(({ name }) => !isTab(name))

// `device/page.css` finds the covered screens by the two ids below.
function Tabs(): ReactElement {
  return (
    <InTabsContext value>
      <View id="tabs" style={styles.fill}>
        <Tab.Navigator
          tabBar={({ state }) => <TabBar current={state.index} />}
          screenOptions={{ headerShown: false }}
        >
          {TAB_ROUTES.map((route) => (
            <Tab.Screen key={route.name} {...route} />
          ))}
        </Tab.Navigator>
      </View>
    </InTabsContext>
  )
}

export const Navigator = memo(function Navigator({ onReady }: { onReady: () => void }): ReactElement {
  const { name, color } = useTheme()
  const { language } = usePreferences()
  const [ready, setReady] = useState(false)
  const theme = useMemo(
    () => ({ ...DarkTheme, dark: name === 'dark', colors: { ...DarkTheme.colors, background: color.page } }),
    [name, color],
  )
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking as LinkingOptions<ParamListBase>}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => {
        setReady(true)
        onReady()
      }}
    >
      <View id="stack" style={styles.fill}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACK_ROUTES.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </View>
      {ready && OVERLAYS.map((overlay, index) => createElement(overlay(), { key: `${index} ${language}` }))}
    </NavigationContainer>
  )
})

const styles = StyleSheet.create({ fill: { flex: 1 } })
