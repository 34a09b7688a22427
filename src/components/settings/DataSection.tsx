import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { ListRow } from '@/components/shared/content/ListRow'
import { Pill } from '@/components/shared/content/Pill'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useInterruptedInputCount } from '@/hooks/forms/useUnsavedInputs'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

import { ExportSheet } from './ExportSheet'

export function DataSection() {
  const navigation = useNavigation()
  const { pendingCount, failedCount } = useSyncStatus()
  const [isExporting, setIsExporting] = useState(false)
  const reviewCount = failedCount + useInterruptedInputCount()
  const pendingText = pendingCount > 0 ? `${pendingCount} waiting` : 'None'

  return (
    <Section label="Your data">
      <RowGroup>
        <ListRow title="Tags" hasChevron onPress={() => navigation.navigate('Tags')} />
        <ListRow
          title="Find duplicates"
          hasChevron
          onPress={() => navigation.navigate('DuplicateReview')}
        />
        <ListRow
          title="Unsent changes"
          trailing={
            reviewCount > 0 ? (
              <Pill label={`${reviewCount} to review`} color="error" />
            ) : (
              pendingText
            )
          }
          hasChevron
          onPress={() => navigation.navigate('UnsentChanges')}
        />
        <ListRow title="Export" hasChevron onPress={() => setIsExporting(true)} />
      </RowGroup>
      <ExportSheet isVisible={isExporting} onClose={() => setIsExporting(false)} />
    </Section>
  )
}
