import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

export type RouteDefinition = {
  // Each screen declares its own props with RootScreenProps.
  component: ComponentType<never>
  /** The desktop URL and deep link, such as `contacts/:contactId`. Other params go in the query. */
  path: string
  /** The title of the browser tab. */
  title: string
  options?: NativeStackNavigationOptions
}

export type RouteDefinitions<ParamList> = { [Name in keyof ParamList]: RouteDefinition }
