import { StackActions, useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { PlanLimit } from '@/types/billing'

type LimitAlternativeProps = { limit: PlanLimit | undefined; overPlanLimitCount: number }

/** The way to carry on without paying, where the limit has one. */
export function LimitAlternative({ limit, overPlanLimitCount }: LimitAlternativeProps) {
  const navigation = useNavigation()
  const goBack = useGoBack()
  if (limit === 'drafts') {
    return <Button label="Write it myself" variant="secondary" onPress={goBack} />
  }
  if (limit === 'contacts' && overPlanLimitCount > 0) {
    return (
      <>
        <Button
          label="Choose who's active"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('ActiveContacts'))}
        />
        <Button label="Not now" variant="quiet" onPress={goBack} />
      </>
    )
  }
  return <Button label="Not now" variant="quiet" onPress={goBack} />
}
