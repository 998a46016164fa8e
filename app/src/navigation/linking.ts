import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { launchLink } from '../device/links'
import { SCREENS } from './areas'
import { isTab } from './go'

function pathsOf(tabs: boolean): Record<string, string> {
  // The API shares the web app's origin, so every page lies under `/app/`.
  return Object.fromEntries(
    SCREENS.filter(({ name }) => isTab(name) === tabs).map(({ name, path }) => [name, `app/${path}`]),
  )
}

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  // A phone hands over only the web addresses that the app claims, whose host need not be the API's.
  prefixes: [createURL('/'), 'loyaltystamp://', 'https://*'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(true) }, ...pathsOf(false) } },
  getInitialURL: launchLink,
}
