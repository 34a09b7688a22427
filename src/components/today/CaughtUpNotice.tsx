import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useOverPlanLimitCount } from '@/hooks/billing/useOverPlanLimitCount'

/** Shown when every open card is ahead of its due date, so that none reads as an obligation. */
export function CaughtUpNotice() {
  const navigation = useNavigation()
  const overPlanLimitCount = useOverPlanLimitCount()

  return (
    <Notice
      icon={CircleCheck}
      color="success"
      text="You're caught up. Nobody below is due yet, so write only if you have something to say."
      action={
        overPlanLimitCount > 0 && (
          <Button
            label="See who's waiting"
            variant="text"
            onPress={() => navigation.navigate('ActiveContacts')}
          />
        )
      }
    />
  )
}
