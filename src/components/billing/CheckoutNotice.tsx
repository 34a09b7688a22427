import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import { View } from 'react-native'

import { Notice } from '@/components/shared/feedback/Notice'
import type { CheckoutResult } from '@/hooks/billing/useCheckout'
import { getErrorMessage } from '@/utils/getErrorMessage'

function renderNotice(result: CheckoutResult) {
  switch (result.status) {
    case 'purchased':
      return null
    case 'cancelled':
      return <Notice icon={Info} color="tierOther" text="Cancelled. You haven't been charged." />
    case 'pending': {
      const text = 'Your payment is waiting for approval. Pro switches on when it goes through.'
      return <Notice icon={Hourglass} color="tierWarm" text={text} />
    }
    case 'unconfirmed': {
      const text = "You've paid, but we couldn't confirm it yet. You won't be charged again."
      return <Notice icon={Hourglass} color="tierWarm" text={text} />
    }
    case 'nothingToRestore':
      return <Notice icon={Info} color="tierOther" text="No subscription found to restore." />
    case 'purchaseFailed': {
      const text = getErrorMessage(result.error, "The purchase didn't go through. Try again.")
      return <Notice icon={CircleAlert} color="error" text={text} />
    }
    case 'restoreFailed': {
      const text = getErrorMessage(result.error, "Couldn't restore your purchase. Try again.")
      return <Notice icon={CircleAlert} color="error" text={text} />
    }
  }
}

export function CheckoutNotice({ result }: { result: CheckoutResult | null }) {
  return result && <View aria-live="polite">{renderNotice(result)}</View>
}
