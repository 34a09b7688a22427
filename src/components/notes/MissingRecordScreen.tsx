import SearchX from 'lucide-react-native/icons/search-x'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import {
  MissingRecordState,
  type RecordQuery,
} from '@/components/shared/feedback/MissingRecordState'
import { Screen } from '@/components/shared/layout/Screen'
import { useGoBack } from '@/hooks/navigation/useGoBack'

import { NoteHeader } from './NoteHeader'

type MissingRecordScreenProps = { query: RecordQuery; title: string }

/** Shown while a note screen's record loads, and when it fails to load or does not exist. */
export function MissingRecordScreen({ query, title }: MissingRecordScreenProps) {
  const goBack = useGoBack()
  return (
    <Screen header={<NoteHeader />}>
      <MissingRecordState query={query}>
        <EmptyState
          icon={SearchX}
          title={title}
          message="It may have been deleted on another device."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </MissingRecordState>
    </Screen>
  )
}
