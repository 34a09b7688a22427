import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { RootParamList } from '@/types/navigation'

export const Stack = createNativeStackNavigator<RootParamList>()

type RootStack = typeof Stack

// Gives useNavigation() the route names and params of the app.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
