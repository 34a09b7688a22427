import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { useFilterDescription } from '@/hooks/contacts/useFilterDescription'
import { useSavedFilters } from '@/hooks/contacts/useSavedFilters'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import type { ContactFilter } from '@/services/contacts/listContacts'
import {
  createSavedFilter,
  createSavedFilterFormSchema,
  updateSavedFilter,
} from '@/services/contacts/savedFilters'
import type { SavedFilter } from '@/types/contacts'

type SavedFilterFormSheetProps = {
  isVisible: boolean
  /** The saved filter to rename. Without it the sheet saves `currentFilter`. */
  savedFilter?: SavedFilter
  currentFilter: ContactFilter
  onCreated: (savedFilterId: string) => void
  onClose: () => void
}

function SavedFilterForm(props: SavedFilterFormSheetProps) {
  const { isVisible, savedFilter, currentFilter, onCreated, onClose } = props
  const account = useAccount()
  const otherFilters = (useSavedFilters().data ?? []).filter(({ id }) => id !== savedFilter?.id)
  const description = useFilterDescription(savedFilter ?? currentFilter)
  const form = useRecordForm({
    target: { formName: 'savedFilter', recordId: savedFilter?.id },
    schema: createSavedFilterFormSchema(otherFilters),
    initialValues: { name: savedFilter?.name ?? '' },
    isOpen: isVisible,
    async save({ name }, changedValues) {
      if (savedFilter) await updateSavedFilter(account, savedFilter, changedValues)
      else onCreated(await createSavedFilter(account, name, currentFilter))
    },
    onSaved: () => onClose(),
  })

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={savedFilter ? 'Rename filter' : 'Save this filter'}
      subtitle={description}
      submitLabel="Save filter"
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Filter name"
        placeholder="Clients in Boston"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  )
}

export function SavedFilterFormSheet(props: SavedFilterFormSheetProps) {
  return <SavedFilterForm key={useOpenCount(props.isVisible)} {...props} />
}
