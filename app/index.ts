import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { App } from './App'
import { watchConnection } from './src/state/connection'
import { restoreSession } from './src/state/session'

void preventAutoHideAsync()
void restoreSession()
watchConnection()
registerRootComponent(App)
