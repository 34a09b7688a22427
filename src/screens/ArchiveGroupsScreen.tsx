import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { ArchiveGroupList } from '@/components/triage/ArchiveGroupList'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { setContactsArchived } from '@/services/contacts/bulkEdits'
import { buildArchiveGroupsQuery, type GroupedContact } from '@/services/triage/archiveGroups'
import { formatCount } from '@/utils/text'

export function ArchiveGroupsScreen() {
  const account = useAccount()
  const goBack = useGoBack()
  const { showUndo } = useSnackbar()
  const query = useLocalQuery(buildArchiveGroupsQuery())
  const [uncheckedIds, setUncheckedIds] = useState<ReadonlySet<string>>(new Set())
  const archive = useExclusiveMutation({
    mutationFn: (contactIds: string[]) => setContactsArchived(account, contactIds, true),
    onSuccess({ undo }, contactIds) {
      showUndo(`${formatCount(contactIds.length, 'contact')} archived`, undo)
      goBack()
    },
  })
  const groups = query.data ?? []
  const checkedIds = groups
    .flatMap((group) => group.contacts.map(({ id }) => id))
    .filter((id) => !uncheckedIds.has(id))

  function checkContacts(contacts: GroupedContact[], isChecked: boolean) {
    const nextIds = new Set(uncheckedIds)
    for (const { id } of contacts) {
      if (isChecked) nextIds.delete(id)
      else nextIds.add(id)
    }
    setUncheckedIds(nextIds)
  }

  function renderEmptyState() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (query.isPending || !archive.isIdle) return <SkeletonRows />
    return (
      <EmptyState
        icon={Check}
        color="success"
        title="Nothing to archive"
        message="We found no businesses, service numbers or shared mailboxes among your contacts."
      >
        <Button label="Done" hasArrow onPress={goBack} />
      </EmptyState>
    )
  }

  const header = (
    <>
      <StackHeader title="Archive in one step" />
      <InterruptedSyncNotice />
    </>
  )
  if (groups.length === 0) return <Screen header={header}>{renderEmptyState()}</Screen>

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <SaveErrorNotice error={archive.error} />
          <Button
            label={`Archive ${formatCount(checkedIds.length, 'contact')}`}
            hasArrow
            isDisabled={checkedIds.length === 0}
            isLoading={archive.isPending}
            onPress={() => archive.mutate(checkedIds)}
          />
        </>
      }
    >
      <ArchiveGroupList groups={groups} uncheckedIds={uncheckedIds} onCheck={checkContacts} />
    </Screen>
  )
}
