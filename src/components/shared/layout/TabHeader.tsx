import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { AccountButton } from '@/components/shared/buttons/AccountButton'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { UpdateNotice } from '@/components/shared/feedback/UpdateNotice'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'

type TabHeaderProps = {
  /** The Add button opens Contact edit unless these replace it. */
  addLabel?: string
  onAdd?: () => void
}

/** The wordmark, Add and Settings. On the desktop the sidebar takes its place. */
export const TabHeader = memo(function TabHeader({
  addLabel = 'Add contact',
  onAdd,
}: TabHeaderProps) {
  const navigation = useNavigation()
  const { isDesktop } = useBreakpoint()
  if (isDesktop) return null

  return (
    <>
      <View style={styles.header}>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <IconButton
          icon={Plus}
          label={addLabel}
          variant="filled"
          onPress={onAdd ?? (() => navigation.navigate('ContactEdit', {}))}
        />
        <AccountButton />
      </View>
      <UpdateNotice />
      <SyncBanner />
    </>
  )
})

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wordmark: { flex: 1, flexDirection: 'row' },
})
