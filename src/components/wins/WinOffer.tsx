import Trophy from 'lucide-react-native/icons/trophy'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useTimezone } from '@/hooks/shared/useToday'
import { buildWinSuggestionQuery, type NoteSource } from '@/services/wins/winOffers'
import { formatAmount } from '@/utils/money'
import { getFirstName, joinPresent } from '@/utils/text'
import { toCalendarDate } from '@/utils/time/dates'

import { WinFormSheet } from './WinFormSheet'

/** Offers to log the win that a note tells of. It shows nothing for any other note. */
export function WinOffer({ contactId, text, at }: Omit<NoteSource, 'date'>) {
  const date = toCalendarDate(at, useTimezone())
  const suggestion = useLocalQuery(buildWinSuggestionQuery({ contactId, text, at, date })).data
  const [isLogging, setIsLogging] = useState(false)
  const { money, referrer } = suggestion ?? {}
  const details = joinPresent(
    [
      money && formatAmount(money.amount, money.currency),
      referrer && `through ${getFirstName(referrer.name)}`,
    ],
    ', ',
  )

  return (
    <>
      {suggestion && (
        <Notice
          icon={Trophy}
          color="success"
          text={`${joinPresent(['Sounds like a win', details], ': ')}.`}
          action={<Button label="Log this win" variant="text" onPress={() => setIsLogging(true)} />}
        />
      )}
      <WinFormSheet
        contactId={contactId}
        suggestion={suggestion}
        isVisible={isLogging}
        onClose={() => setIsLogging(false)}
      />
    </>
  )
}
