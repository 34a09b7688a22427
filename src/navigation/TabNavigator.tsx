import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Platform } from 'react-native'

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar'
import { TabScene } from '@/components/navigation/TabScene'
import { BriefcaseScreen } from '@/screens/BriefcaseScreen'
import { ContactsScreen } from '@/screens/ContactsScreen'
import { SignalsScreen } from '@/screens/SignalsScreen'
import { TodayScreen } from '@/screens/TodayScreen'
import type { TabParamList } from '@/types/navigation'

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={({ route }) => ({ headerShown: false, title: route.name })}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Signals" component={SignalsScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Briefcase" component={BriefcaseScreen} />
    </Tab.Navigator>
  )
}
