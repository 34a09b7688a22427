import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { MAX_FILTER_VALUE_COUNT } from '@/constants/fieldLimits'
import { useSavedFilters } from '@/hooks/contacts/useSavedFilters'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { type ContactFilter, DEFAULT_CRITERIA } from '@/services/contacts/listContacts'
import {
  areFiltersEqual,
  MAX_SAVED_FILTER_COUNT,
  pickFilterFields,
  updateSavedFilter,
} from '@/services/contacts/savedFilters'
import type { SavedFilter } from '@/types/contacts'

type SaveFilterActionsProps = {
  currentFilter: ContactFilter
  /** The saved filter that `currentFilter` started from. */
  savedFilter: SavedFilter | undefined
  onSaveNew: () => void
  onUpdated: () => void
}

function renderHint(text: string) {
  return <AppText variant="secondary">{text}</AppText>
}

/** The ways to save the current filter, or the reason why there is none. */
export function SaveFilterActions(props: SaveFilterActionsProps) {
  const { currentFilter, savedFilter } = props
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const savedFilterCount = useSavedFilters().data?.length ?? 0
  const valueCount = Math.max(currentFilter.tagIds.length, currentFilter.locationKeys.length)

  function saveChanges(target: SavedFilter) {
    const write = updateSavedFilter(account, target, pickFilterFields(currentFilter))
    void writeWithUndo(write, `${target.name} updated`)
    props.onUpdated()
  }

  if (areFiltersEqual(currentFilter, savedFilter ?? DEFAULT_CRITERIA)) {
    return renderHint('Search or filter your contacts, then save the result here.')
  }
  if (valueCount > MAX_FILTER_VALUE_COUNT) {
    return renderHint(
      `A saved filter holds up to ${MAX_FILTER_VALUE_COUNT} tags and ${MAX_FILTER_VALUE_COUNT} locations.`,
    )
  }
  return (
    <>
      {savedFilter && (
        <Button
          label={`Update ${savedFilter.name}`}
          variant="secondary"
          size="large"
          onPress={() => saveChanges(savedFilter)}
        />
      )}
      {savedFilterCount < MAX_SAVED_FILTER_COUNT ? (
        <Button
          label={savedFilter ? 'Save as a new filter' : 'Save this filter'}
          hasArrow
          onPress={props.onSaveNew}
        />
      ) : (
        renderHint(`You can keep ${MAX_SAVED_FILTER_COUNT} filters. Delete one to save another.`)
      )}
    </>
  )
}
