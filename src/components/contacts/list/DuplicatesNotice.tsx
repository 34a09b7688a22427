import { useNavigation } from '@react-navigation/native'
import Merge from 'lucide-react-native/icons/merge'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useDuplicatePairCount } from '@/hooks/contacts/useDuplicatePairCount'
import { formatCount } from '@/utils/text'

/** Links to the duplicate review while pairs await it. */
export function DuplicatesNotice() {
  const navigation = useNavigation()
  const pairCount = useDuplicatePairCount()
  if (pairCount === 0) return null
  return (
    <Notice
      icon={Merge}
      color="tierOther"
      text={formatCount(pairCount, 'possible duplicate')}
      action={
        <Button
          label="Review"
          accessibilityLabel="Review duplicates"
          variant="text"
          onPress={() => navigation.navigate('DuplicateReview')}
        />
      }
    />
  )
}
