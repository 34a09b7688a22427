import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { TABS } from '@/constants/tabs'
import { stackRoutes } from '@/navigation/stackRoutes'
import type { RootParamList } from '@/types/navigation'

const prefixes = ['warmlist://']

/** The release server serves the desktop client under /app. */
const basePath = Platform.OS === 'web' ? Constants.expoConfig?.experiments?.baseUrl : undefined

export const signedInLinking: LinkingOptions<RootParamList> = {
  prefixes,
  config: {
    path: basePath,
    // Puts the tabs behind a screen that a link opens, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(stackRoutes.map(([name, { path }]) => [name, path])),
    },
  },
}

/** Returns undefined if `path` names no screen of the signed-in app. */
export function getLinkedState(path: string): InitialState | undefined {
  return getStateFromPath(path, signedInLinking.config)
}

/** Turns a link into the `next` param of Sign-in, which a browser's reload keeps. */
export const signedOutLinking: LinkingOptions<RootParamList> = {
  prefixes,
  config: { path: basePath, screens: { SignIn: 'sign-in' } },
  getStateFromPath: (path, config) =>
    getLinkedState(path)
      ? { routes: [{ name: 'SignIn', params: { next: path } }] }
      : getStateFromPath(path, config),
}
