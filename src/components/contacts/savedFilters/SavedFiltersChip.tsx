import Bookmark from 'lucide-react-native/icons/bookmark'
import { useState } from 'react'

import { Chip } from '@/components/shared/buttons/Chip'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { Sheet } from '@/components/shared/overlays/Sheet'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import { useSavedFilters } from '@/hooks/contacts/useSavedFilters'
import { useSheetTransition } from '@/hooks/shared/useSheetTransition'
import { areFiltersEqual, pickFilterFields } from '@/services/contacts/savedFilters'
import type { SavedFilter } from '@/types/contacts'

import { SavedFilterFormSheet } from './SavedFilterFormSheet'
import { SavedFilterRow } from './SavedFilterRow'
import { SaveFilterActions } from './SaveFilterActions'

type FormState = { isVisible: boolean; savedFilter?: SavedFilter }

/** A chip that names the applied saved filter, and opens the list of them. */
export function SavedFiltersChip({ state }: { state: ContactCriteriaState }) {
  const { criteria, updateCriteria, savedFilter, setSavedFilterId } = state
  const savedFilters = useSavedFilters().data ?? []
  const [isOpen, setIsOpen] = useState(false)
  const [form, setForm] = useState<FormState | null>(null)
  const isEdited = savedFilter !== undefined && !areFiltersEqual(criteria, savedFilter)
  const appliedLabel = savedFilter && `${savedFilter.name}${isEdited ? ' (edited)' : ''}`
  const closeSheet = () => setIsOpen(false)
  const { sheetKey, closeAndRun } = useSheetTransition(closeSheet)

  function applyFilter(filter: SavedFilter) {
    updateCriteria(pickFilterFields(filter))
    setSavedFilterId(filter.id)
    closeSheet()
  }

  function openForm(filter?: SavedFilter) {
    closeAndRun(() => setForm({ isVisible: true, savedFilter: filter }))
  }

  return (
    <>
      <Chip
        label={appliedLabel ?? 'Saved'}
        accessibilityLabel={appliedLabel ? `Saved filters: ${appliedLabel}` : 'Saved filters'}
        icon={Bookmark}
        isSelected={savedFilter !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        key={sheetKey}
        isVisible={isOpen}
        title="Saved filters"
        onClose={closeSheet}
        footer={
          <SaveFilterActions
            currentFilter={criteria}
            savedFilter={savedFilter}
            onSaveNew={() => openForm()}
            onUpdated={closeSheet}
          />
        }
      >
        {savedFilters.length === 0 ? (
          <EmptyState
            icon={Bookmark}
            title="No saved filters yet"
            message="Keep a search you use often, on all your devices."
          />
        ) : (
          <RowGroup>
            {savedFilters.map((filter) => (
              <SavedFilterRow
                key={filter.id}
                savedFilter={filter}
                isApplied={filter.id === savedFilter?.id}
                onApply={() => applyFilter(filter)}
                onRename={() => openForm(filter)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
      {form && (
        <SavedFilterFormSheet
          {...form}
          currentFilter={criteria}
          onCreated={setSavedFilterId}
          onClose={() => setForm({ ...form, isVisible: false })}
        />
      )}
    </>
  )
}
