import { useNavigation } from '@react-navigation/native'
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SidebarItem } from '@/components/navigation/SidebarItem'
import { AppText } from '@/components/shared/content/AppText'
import { Pill } from '@/components/shared/content/Pill'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { UpdateNotice } from '@/components/shared/feedback/UpdateNotice'
import { TABS } from '@/constants/tabs'
import { layout, spacing } from '@/constants/theme'
import { useDueFollowUpCount } from '@/hooks/followUps/useOpenFollowUps'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { useTheme } from '@/hooks/shared/useTheme'
import { useUnreadSignalCount } from '@/hooks/signals/useUnreadSignalCount'
import { formatBadgeCount } from '@/utils/text'

type SidebarProps = { selectedName: string; onSearch: () => void; onAddContact: () => void }

function getModifierName(): string {
  return navigator.userAgent.includes('Macintosh') ? 'Cmd' : 'Ctrl'
}

export function Sidebar({ selectedName, onSearch, onAddContact }: SidebarProps) {
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const unreadSignalCount = useUnreadSignalCount()
  const dueCount = useDueFollowUpCount()

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      {TABS.map(({ name, icon }) => {
        const badgeCount = name === 'Signals' ? unreadSignalCount : 0
        return (
          <SidebarItem
            key={name}
            label={name}
            accessibilityLabel={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
            icon={icon}
            isSelected={name === selectedName}
            trailing={
              badgeCount > 0 && <Pill label={formatBadgeCount(badgeCount)} color="signal" />
            }
            onPress={() => openTab(name)}
          />
        )
      })}
      <SidebarItem
        label="Follow-ups"
        accessibilityLabel={dueCount > 0 ? `Follow-ups, ${dueCount} due` : undefined}
        icon={ListChecks}
        isSelected={selectedName === 'FollowUps'}
        trailing={dueCount > 0 && <Pill label={formatBadgeCount(dueCount)} color="accentText" />}
        onPress={() => navigation.navigate('FollowUps', undefined, { pop: true })}
      />
      <SidebarItem
        label="Your week"
        icon={ChartColumn}
        isSelected={selectedName === 'Week'}
        onPress={() => navigation.navigate('Week', undefined, { pop: true })}
      />
      <View style={styles.status}>
        <UpdateNotice />
        <SyncBanner />
      </View>
      <SidebarItem label="Add contact" icon={Plus} isSecondary onPress={onAddContact} />
      <SidebarItem
        label="Search"
        icon={Search}
        isSecondary
        trailing={Platform.OS === 'web' && <AppText variant="label">{getModifierName()} K</AppText>}
        onPress={onSearch}
      />
      <SidebarItem
        label="Settings"
        icon={Settings}
        isSecondary
        isSelected={selectedName === 'Settings'}
        onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  sidebar: { width: layout.sidebarWidth, gap: 2, paddingHorizontal: 14, borderRightWidth: 1 },
  wordmark: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  status: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingBottom: spacing.sm },
})
