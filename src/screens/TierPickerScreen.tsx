import { useMutation } from '@tanstack/react-query'
import { useDeferredValue, useState } from 'react'

import { PickerList } from '@/components/keyPeople/PickerList'
import { Button } from '@/components/shared/buttons/Button'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { SearchField } from '@/components/shared/fields/SearchField'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { usePlan } from '@/hooks/billing/usePlan'
import { useLeavePicker } from '@/hooks/keyPeople/useLeavePicker'
import { usePickerContacts } from '@/hooks/keyPeople/usePickerContacts'
import { useTierPicks } from '@/hooks/keyPeople/useTierPicks'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useAccount } from '@/hooks/session/useAccount'
import { useSearchSelection, VISIBLE_RESULT_COUNT } from '@/hooks/shared/useSearchSelection'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { fetchOverPlanLimitCount } from '@/services/billing/fetchOverPlanLimitCount'
import type { KeyPeopleCounts } from '@/services/keyPeople/keyPeople'
import { savePicks, type TierPick } from '@/services/keyPeople/savePicks'
import { formatCount, formatNumber } from '@/utils/text'

const MAX_SEARCH_LENGTH = 100

/** Enter in the search field steps a match through the tiers. */
const NEXT_TIERS = { other: 'top', top: 'warm', warm: 'other' } as const

const DISCARD_PICKS_CONFIRMATION = {
  title: 'Discard your picks?',
  message: 'They are saved when you press Done.',
  cancelLabel: 'Keep picking',
}

function formatDoneLabel({ top, warm }: KeyPeopleCounts): string {
  return top + warm > 0 ? `Done · ${formatNumber(top)} top, ${formatNumber(warm)} warm` : 'Done'
}

export function TierPickerScreen() {
  const account = useAccount()
  const leavePicker = useLeavePicker()
  const { showSnackbar } = useSnackbar()
  const [searchText, setSearchText] = useState('')
  const deferredSearchText = useDeferredValue(searchText.trim())
  const isFreePlan = usePlan() === 'free'
  const save = useMutation({
    mutationFn: async (picks: TierPick[]) => ({
      overPlanLimitPickCount: await savePicks(account, picks),
      // Not the cached usage, which can still be loading or predate the import.
      overPlanLimitCount: isFreePlan ? await fetchOverPlanLimitCount(account.api) : 0,
    }),
  })
  const tierPicks = useTierPicks(save.isPending || save.isSuccess)
  const { allowLeaving } = useDiscardGuard(tierPicks.picks.length > 0, DISCARD_PICKS_CONFIRMATION)
  const search = usePickerContacts(deferredSearchText)
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText,
    results: searchText.trim() ? search.contacts?.slice(0, VISIBLE_RESULT_COUNT) : [],
    isStale: search.isStale || deferredSearchText !== searchText.trim(),
    onPick: (contact) => tierPicks.setTier([contact], NEXT_TIERS[tierPicks.getTier(contact)]),
  })

  function submitPicks() {
    save.mutate(tierPicks.picks, {
      onSuccess({ overPlanLimitPickCount, overPlanLimitCount }) {
        if (overPlanLimitPickCount > 0) {
          showSnackbar(
            `${formatCount(overPlanLimitPickCount, 'pick is', 'picks are')} saved and waiting for room on your plan`,
          )
        }
        allowLeaving()
        leavePicker(overPlanLimitCount)
      },
    })
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title="Pick your key people" />
          <InterruptedSyncNotice />
          <SearchField
            {...fieldProps}
            label="Search name or company"
            value={searchText}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        <>
          <SaveErrorNotice error={save.error} />
          <Button
            label={formatDoneLabel(tierPicks.counts)}
            hasArrow
            isLoading={save.isPending}
            onPress={submitPicks}
          />
        </>
      }
    >
      <PickerList
        searchText={deferredSearchText}
        search={search}
        tierPicks={tierPicks}
        highlightedIndex={deferredSearchText ? selectedIndex : undefined}
      />
    </Screen>
  )
}
