import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { FileActions } from '@/components/briefcase/FileActions'
import { FileRow } from '@/components/briefcase/FileRow'
import { AppText } from '@/components/shared/content/AppText'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { spacing } from '@/constants/theme'
import { useBriefcaseTransfers } from '@/hooks/briefcase/useBriefcaseTransfers'
import { useTabListRef } from '@/hooks/navigation/useTabListRef'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { BriefcaseItem } from '@/services/briefcase/briefcaseFiles'
import { filterByText } from '@/services/search/searchText'

type FileListProps = { items: BriefcaseItem[]; query: string }

export function FileList({ items, query }: FileListProps) {
  const padding = useScreenPadding()
  const listRef = useTabListRef<BriefcaseItem>()
  const { isDesktop } = useBreakpoint()
  const { showError, showSnackbar } = useSnackbar()
  const transfers = useBriefcaseTransfers()
  const [menu, setMenu] = useState<{ id: string; isVisible: boolean } | null>(null)

  const menuItem = items.find((item) => item.id === menu?.id)
  const matches = filterByText(items, query, (item) => item.name)

  async function shareItem(item: BriefcaseItem) {
    const outcome = await transfers.shareItem(item)
    if (outcome === 'downloaded') showSnackbar('Saved to your downloads, ready to attach')
  }

  const hint = isDesktop
    ? 'Select a file to rename or delete it. Drop files here to add them, up to 25 MB each.'
    : 'Tap a file to rename it, keep it offline or delete it.'

  return (
    <>
      <FlashList
        ref={listRef}
        data={matches}
        extraData={transfers.downloadProgress}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new file is inserted at the top, where it must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <FileRow
              item={item}
              transfers={transfers}
              onShare={() => shareItem(item).catch(showError)}
              onPress={() => setMenu({ id: item.id, isVisible: true })}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No files match"
            message="Try another part of the name."
          />
        }
        ListFooterComponent={
          matches.length > 0 ? (
            <AppText variant="secondary" style={styles.hint}>
              {hint}
            </AppText>
          ) : null
        }
      />
      {menu && menuItem && (
        <FileActions
          key={menu.id}
          item={menuItem}
          transfers={transfers}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ id: menu.id, isVisible: false })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  hint: { paddingTop: 10, paddingHorizontal: spacing.xs },
})
