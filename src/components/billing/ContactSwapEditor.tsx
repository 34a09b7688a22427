import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import { useDeferredValue, useState } from 'react'

import { SlotContactList } from '@/components/billing/SlotContactList'
import { UsageMeter } from '@/components/billing/UsageMeter'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { SearchField } from '@/components/shared/fields/SearchField'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import {
  useContactSwap,
  useDeleteOverPlanLimitContacts,
  useSlotContacts,
} from '@/hooks/billing/useActiveContacts'
import { useConfirmContactDeletion } from '@/hooks/contacts/useConfirmContactDeletion'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useSearchSelection, VISIBLE_RESULT_COUNT } from '@/hooks/shared/useSearchSelection'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { formatCount, formatNumber } from '@/utils/text'

const MAX_QUERY_LENGTH = 100

type ContactSwapEditorProps = {
  activeCount: number
  overPlanLimitCount: number
  planLimit: number
  initialQuery?: string
}

export function ContactSwapEditor(props: ContactSwapEditorProps) {
  const { activeCount, overPlanLimitCount, planLimit, initialQuery = '' } = props
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { showError, showSnackbar } = useSnackbar()
  const { hasChanges, activeCountChange, isChosen, toggleContact, forgetContacts, saveSwap } =
    useContactSwap()
  const { allowLeaving } = useDiscardGuard(hasChanges)
  const confirmDeletion = useConfirmContactDeletion()
  const deletion = useDeleteOverPlanLimitContacts()
  const [list, setList] = useState<'overPlanLimit' | 'active'>('overPlanLimit')
  const [query, setQuery] = useState(initialQuery.slice(0, MAX_QUERY_LENGTH))
  const deferredQuery = useDeferredValue(query.trim())

  const isOverPlanLimit = list === 'overPlanLimit'
  const search = useSlotContacts(isOverPlanLimit, deferredQuery)
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText: query,
    results: query.trim() ? search.data?.slice(0, VISIBLE_RESULT_COUNT) : [],
    isStale: search.isPlaceholderData || deferredQuery !== query.trim(),
    onPick: ({ id }) => toggleContact(id, isOverPlanLimit),
  })
  // After a downgrade, more contacts than the plan allows stay active.
  const slotCount = Math.max(planLimit, activeCount)
  const selectedCount = activeCount + (saveSwap.isSuccess ? 0 : activeCountChange)
  const excessCount = selectedCount - slotCount

  function selectList(nextList: typeof list) {
    setList(nextList)
    setQuery('')
  }

  function submitSwap() {
    saveSwap.mutate(undefined, {
      onError: showError,
      onSuccess() {
        allowLeaving()
        showSnackbar('Active contacts updated')
        goBack()
      },
    })
  }

  async function deleteContacts(description: string, contactIds?: string[]) {
    if (!(await confirmDeletion(description))) return
    deletion.mutate(contactIds, {
      onError: showError,
      onSuccess(deletedCount) {
        forgetContacts(contactIds)
        showSnackbar(`${formatCount(deletedCount, 'contact')} deleted`)
      },
    })
  }

  const deleteAllButton = (
    <Button
      label="Delete everyone waiting"
      variant="quiet"
      icon={Trash}
      isLoading={deletion.isPending}
      onPress={() => deleteContacts(formatCount(overPlanLimitCount, 'waiting contact'))}
    />
  )

  const header = (
    <>
      <StackHeader
        title="Active contacts"
        actions={
          <Button
            label="Get Pro"
            variant="text"
            onPress={() => navigation.navigate('Paywall', {})}
          />
        }
      />
      <SegmentedControl
        label="List"
        options={[
          { value: 'overPlanLimit', label: `Waiting · ${formatNumber(overPlanLimitCount)}` },
          { value: 'active', label: `Active · ${formatNumber(activeCount)}` },
        ]}
        value={list}
        onChange={selectList}
      />
      <SearchField
        {...fieldProps}
        label="Search names, companies"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
    </>
  )

  const footer = (
    <>
      <UsageMeter
        label={excessCount > 0 ? `Untick ${excessCount} to make room` : 'Ticked to be active'}
        usedCount={selectedCount}
        limit={slotCount}
      />
      {!hasChanges ? (
        <AppText variant="secondary">
          Ticked people can appear on your daily list. The rest stay saved.
        </AppText>
      ) : excessCount > 0 && isOverPlanLimit ? (
        <Button
          label={`Choose ${excessCount} to swap out`}
          hasArrow
          onPress={() => selectList('active')}
        />
      ) : (
        <Button
          label="Save"
          hasArrow
          isDisabled={excessCount > 0}
          isLoading={saveSwap.isPending}
          onPress={submitSwap}
        />
      )}
    </>
  )

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <SlotContactList
        key={list}
        isOverPlanLimit={isOverPlanLimit}
        query={deferredQuery}
        search={search}
        highlightedIndex={deferredQuery ? selectedIndex : undefined}
        header={isOverPlanLimit && deferredQuery === '' ? deleteAllButton : undefined}
        onDelete={isOverPlanLimit ? ({ id, name }) => deleteContacts(name, [id]) : undefined}
        isChosen={(contactId) => isChosen(contactId, isOverPlanLimit)}
        onToggle={(contactId) => toggleContact(contactId, isOverPlanLimit)}
      />
    </Screen>
  )
}
