import { useNavigation } from '@react-navigation/native'

import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useImportMerges } from '@/hooks/imports/useImportSummary'
import type { ImportMergeEntry } from '@/types/generated'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { formatNumber } from '@/utils/text'

const MATCH_LABELS: Record<ImportMergeEntry['matchedBy'], string> = {
  source_id: 'Imported before',
  profile_url: 'Same profile link',
  email: 'Same email',
  phone: 'Same phone',
  connection: 'Same name and connection date',
}

function MergeRow({ merge }: { merge: ImportMergeEntry }) {
  const navigation = useNavigation()
  const { contactId, contactName, importedName, matchedBy, isOverPlanLimit } = merge
  const openContact = () => navigation.navigate('ContactDetail', { contactId })
  return (
    <ListRow
      title={importedName === contactName ? contactName : `${importedName} into ${contactName}`}
      subtitle={MATCH_LABELS[matchedBy]}
      trailing={isOverPlanLimit ? 'Waiting' : undefined}
      hasChevron={!isOverPlanLimit}
      onPress={isOverPlanLimit ? undefined : openContact}
    />
  )
}

/** Names who the import merged into whom, and why. */
export function MergedContactsSection({ importId }: { importId: string }) {
  const query = useImportMerges(importId)
  const merges = query.data?.pages.flatMap((page) => page.merges) ?? []
  const hiddenCount = (query.data?.pages.at(-1)?.totalCount ?? 0) - merges.length
  if (merges.length === 0 && !query.isError) return null
  return (
    <Section label="Merged with people you had">
      <RowGroup>
        {merges.map((merge, index) => (
          <MergeRow key={index} merge={merge} />
        ))}
        {query.isError ? (
          <ListRow
            title="Retry"
            titleColor="accentText"
            subtitle={getErrorMessage(query.error)}
            onPress={() => void query.refetch()}
          />
        ) : (
          query.hasNextPage && (
            <ListRow
              title="Show more"
              titleColor="accentText"
              trailing={formatNumber(hiddenCount)}
              isDisabled={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )
        )}
      </RowGroup>
    </Section>
  )
}
