import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { EmptyBriefcase } from '@/components/briefcase/EmptyBriefcase'
import { FileErrorNotice } from '@/components/briefcase/FileErrorNotice'
import { FileList } from '@/components/briefcase/FileList'
import { Button } from '@/components/shared/Button'
import { ErrorState } from '@/components/shared/ErrorState'
import { FileDropZone } from '@/components/shared/FileDropZone'
import { Screen } from '@/components/shared/Screen'
import { ScreenTitle } from '@/components/shared/ScreenTitle'
import { SearchField } from '@/components/shared/SearchField'
import { SkeletonRows } from '@/components/shared/Skeleton'
import { TabHeader } from '@/components/shared/TabHeader'
import { useBreakpoint } from '@/hooks/useBreakpoint'
import { useAddBriefcaseFiles, useBriefcaseItems } from '@/hooks/useBriefcase'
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
