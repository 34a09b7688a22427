import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { EmptyBriefcase } from '@/components/briefcase/EmptyBriefcase'
import { FileErrorNotice } from '@/components/briefcase/FileErrorNotice'
import { FileList } from '@/components/briefcase/FileList'
import { Button } from '@/components/shared/buttons/Button'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { FileDropZone } from '@/components/shared/fields/FileDropZone'
import { SearchField } from '@/components/shared/fields/SearchField'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { useAddBriefcaseFiles, useBriefcaseItems } from '@/hooks/briefcase/useBriefcase'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { formatCount } from '@/utils/text'

const MIN_FILE_COUNT_FOR_SEARCH = 8

export function BriefcaseScreen() {
  const { isDesktop } = useBreakpoint()
  const { data: items, error, refetch } = useBriefcaseItems()
  const { addFiles, pickAndAddFiles, errorMessage, dismissError } = useAddBriefcaseFiles()
  const [query, setQuery] = useState('')

  const fileCount = items?.length ?? 0
  const isSearchable = fileCount >= MIN_FILE_COUNT_FOR_SEARCH

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!items) return <SkeletonRows rowCount={3} />
    if (fileCount === 0) return <EmptyBriefcase onAdd={pickAndAddFiles} />
    return <FileList items={items} query={isSearchable ? query : ''} />
  }

  const header = (
    <>
      <TabHeader addLabel="Add files" onAdd={pickAndAddFiles} />
      <ScreenTitle
        title="Briefcase"
        detail={fileCount > 0 ? formatCount(fileCount, 'file') : undefined}
        actions={isDesktop && <Button label="Add files" icon={Plus} onPress={pickAndAddFiles} />}
      />
      {isSearchable && <SearchField label="Search files" value={query} onChangeText={setQuery} />}
      <FileErrorNotice message={errorMessage} onDismiss={dismissError} />
    </>
  )

  return (
    <FileDropZone label="Drop to add to your briefcase" onDrop={addFiles}>
      <Screen header={header} isScrollable={fileCount === 0 || error !== null}>
        {renderContent()}
      </Screen>
    </FileDropZone>
  )
}
