import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { App } from './App'
import { watchLinks } from './src/device/links'
import { watchConnection } from './src/state/connection'
import { restoreSession } from './src/state/session'

void preventAutoHideAsync()
void restoreSession()
watchConnection()
watchLinks()
registerRootComponent(App)
