import type { LinkingOptions } from '@react-navigation/native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { TABS } from '@/constants/tabs'
import { stackRoutes } from '@/navigation/stackRoutes'
import type { RootParamList } from '@/types/navigation'

const prefixes = ['warmlist://']

/** The release server serves the desktop client under /app. */
const basePath = Platform.OS === 'web' ? Constants.expoConfig?.experiments?.baseUrl : undefined

export const signedOutLinking: LinkingOptions<RootParamList> = {
  prefixes,
  config: { path: basePath, screens: { SignIn: 'sign-in' } },
}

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
