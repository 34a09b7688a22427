import HeartHandshake from 'lucide-react-native/icons/heart-handshake'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useToday } from '@/hooks/shared/useToday'
import { useThankReferrer } from '@/hooks/wins/useThankReferrer'
import type { ContactWins } from '@/services/wins/readContactWins'
import { shouldOfferThanks } from '@/services/wins/winOffers'
import { getFirstName } from '@/utils/text'

type ThankYouOfferProps = { contactId: string; contactWins: ContactWins }

export function ThankYouOffer({ contactId, contactWins }: ThankYouOfferProps) {
  const today = useToday()
  const thankReferrer = useThankReferrer()
  const { referrer, wins } = contactWins
  if (!referrer || !shouldOfferThanks(contactWins, today)) return null
  return (
    <Notice
      icon={HeartHandshake}
      color="success"
      text={`${wins.length > 1 ? 'The latest' : 'This'} win came through ${getFirstName(referrer.name)}.`}
      action={
        <Button
          label="Draft a thank-you"
          variant="text"
          onPress={() => thankReferrer(referrer.id, contactId)}
        />
      }
    />
  )
}
