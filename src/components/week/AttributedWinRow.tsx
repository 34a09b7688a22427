import { AppText } from '@/components/shared/content/AppText'
import type { AttributedWin } from '@/services/week/wonWork'
import { formatTotals } from '@/utils/money'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate } from '@/utils/time/dates'

import { PersonRow } from './PersonRow'

export function AttributedWinRow({ win, today }: { win: AttributedWin; today: string }) {
  const { client, referrer } = win
  const details = [formatRelativeDate(win.wonOn, today), referrer && `Referred by ${referrer.name}`]
  return (
    <PersonRow person={client} subtitle={joinPresent([formatTotals([win]), win.text], ' · ')}>
      <AppText variant="caption">{joinPresent(details, ' · ')}</AppText>
    </PersonRow>
  )
}
