import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { LastActionShortcut } from '@/components/navigation/LastActionShortcut'
import { SearchDialog } from '@/components/navigation/SearchDialog'
import { Sidebar } from '@/components/navigation/Sidebar'
import { SignalAlerts } from '@/components/signals/SignalAlerts'
import { useWatchPurchases } from '@/hooks/billing/useBillingService'
import { usePlanLimitListener } from '@/hooks/billing/usePlanLimitListener'
import { usePhoneCalendarRefresh } from '@/hooks/imports/usePhoneCalendarRefresh'
import { useMeetingPromptSchedule } from '@/hooks/meetings/useMeetingPromptSchedule'
import { useBackgroundRefresh } from '@/hooks/reminders/useBackgroundRefresh'
import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useConfirmDialog } from '@/hooks/shared/useConfirm'
import { useKeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'

type AppFrameProps = { state: NavigationState; children: ReactNode }

/** Surrounds every signed-in screen with the desktop sidebar and the app-wide listeners. */
export function AppFrame({ state, children }: AppFrameProps) {
  const navigation = useNavigation()
  const { isDesktop } = useBreakpoint()
  const confirmDialog = useConfirmDialog()
  const [isSearchVisible, setIsSearchVisible] = useState(false)
  const openSearch = () => setIsSearchVisible(true)

  useKeyboardShortcuts({ 'mod+k': openSearch })
  useMeetingPromptSchedule()
  usePhoneCalendarRefresh()
  useReminderSchedule()
  useBackgroundRefresh()
  useWatchPurchases()
  usePlanLimitListener((limit) => {
    // These dialogs belong to no screen, so they do not hide by themselves.
    confirmDialog.cancel()
    setIsSearchVisible(false)
    navigation.navigate('Paywall', { limit })
  })

  // Onboarding is the only flow that does not start from the tabs.
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs')
  const sidebarRoute = state.routes.findLast(({ name }) =>
    ['FollowUps', 'Week', 'Settings'].includes(name),
  )

  function openNewContactForm() {
    const { name, params } = state.routes[state.index] ?? {}
    // `navigate` would only change the params of an open edit form, which skips its discard guard.
    const isEditingContact = name === 'ContactEdit' && params && 'contactId' in params
    if (isEditingContact) navigation.dispatch(StackActions.replace('ContactEdit', {}))
    else navigation.navigate('ContactEdit', {})
  }

  return (
    <View style={styles.frame}>
      {isDesktop && tabsRoute && (
        <Sidebar
          selectedName={sidebarRoute?.name ?? getFocusedRouteNameFromRoute(tabsRoute) ?? 'Today'}
          onSearch={openSearch}
          onAddContact={openNewContactForm}
        />
      )}
      <View role="main" style={styles.content}>
        {children}
      </View>
      <SignalAlerts />
      <LastActionShortcut />
      <SearchDialog isVisible={isSearchVisible} onClose={() => setIsSearchVisible(false)} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
})
