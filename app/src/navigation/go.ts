import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native'
import { shallowEqual } from 'react-redux'
import type { ScreenName, Screens } from './params'

export const TABS = ['Map', 'Inventory', 'Quests', 'Market', 'Profile'] as const satisfies ScreenName[]
export type TabName = (typeof TABS)[number]

export function isTab(name: string): name is TabName {
  return TABS.some((tab) => tab === name)
}

export const navigator = createNavigationContainerRef<ParamListBase>()

type ParamArgs<Name extends ScreenName> =
  Partial<Screens[Name]> extends Screens[Name] ? [params?: Screens[Name]] : [params: Screens[Name]]

/** Opens a screen on top of this one. A tab is returned to instead. */
function to<Name extends ScreenName>(name: Name, ...[params]: ParamArgs<Name>): void {
  if (isTab(name)) return navigator.dispatch(StackActions.popTo('Tabs', { screen: name, params }))
  const current = navigator.getCurrentRoute()
  const isSecondTap = current?.name === name && shallowEqual(current.params ?? {}, params ?? {})
  if (!isSecondTap) navigator.dispatch(StackActions.push(name, params))
}

/** Opens a screen in place of this one, so that going back skips it. */
function replace<Name extends Exclude<ScreenName, TabName>>(name: Name, ...[params]: ParamArgs<Name>): void {
  navigator.dispatch(StackActions.replace(name, params))
}

/** Goes back to a screen further down the stack, or opens it in place of this one. */
function backTo<Name extends Exclude<ScreenName, TabName>>(name: Name, ...[params]: ParamArgs<Name>): void {
  navigator.dispatch(StackActions.popTo(name, params))
}

function back(): void {
  if (navigator.canGoBack()) navigator.goBack()
}

/** Closes every screen that lies over the tabs. */
function home(): void {
  navigator.dispatch(StackActions.popToTop())
}

/** Changes the params of the screen in view. */
function setParams<Name extends ScreenName>(params: Partial<Screens[Name]>): void {
  navigator.dispatch(CommonActions.setParams(params))
}

export const go = { to, replace, backTo, back, home, setParams }
